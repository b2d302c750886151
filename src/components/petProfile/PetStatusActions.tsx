import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePremiumGate } from '@/components/billing/usePremiumGate';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { navigateBack } from '@/components/ui/Headers';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { showErrorToast, showToast } from '@/components/ui/Toast';
import { useArchivePet, useDeletePet, useRestorePet } from '@/hooks/usePetProfile';
import type { PetResponse } from '@/network/generated';

/** Archive, restore and delete. */
export function PetStatusActions({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation('petProfile');
  const { name } = pet;
  const [openDialog, setOpenDialog] = useState<'archive' | 'delete' | null>(null);
  const runWithPlan = usePremiumGate();
  const archivePet = useArchivePet(pet.id);
  const restorePet = useRestorePet(pet.id);
  const deletePet = useDeletePet(pet.id, () => {
    navigateBack();
    showToast(t('deletion.done', { name }), 'info');
  });
  const isActive = pet.status === 'active';
  const deletionHint = isActive ? `\n\n${t('deletion.archiveInstead', { name })}` : '';

  function closeDialog() {
    setOpenDialog(null);
    archivePet.reset();
    deletePet.reset();
  }

  function submitRestoration() {
    restorePet.mutate(undefined, {
      onSuccess: () => showToast(t('restore.done', { name })),
      onError: showErrorToast,
    });
  }

  return (
    <>
      <ListGroup>
        {isActive ? (
          <ListRow
            icon="archive"
            iconTone="neutral"
            title={t('archive.action', { name })}
            subtitle={t('archive.hint')}
            onPress={() => setOpenDialog('archive')}
          />
        ) : (
          <ListRow
            icon="refresh"
            title={t('restore.action', { name })}
            subtitle={t('restore.hint')}
            isDisabled={restorePet.isPending}
            onPress={() => runWithPlan('petLimit', submitRestoration)}
          />
        )}
        {pet.archiveReason === 'downgrade' && (
          <ListRow
            icon="notifications-off"
            iconTone="neutral"
            title={t('archive.stopReminders', { name })}
            subtitle={t('archive.stopRemindersHint')}
            onPress={() => setOpenDialog('archive')}
          />
        )}
      </ListGroup>
      <Button
        variant="dangerText"
        label={t('deletion.action', { name })}
        onPress={() => setOpenDialog('delete')}
      />
      <ConfirmDialog
        isOpen={openDialog === 'archive'}
        title={t(isActive ? 'archive.title' : 'archive.stopRemindersTitle', { name })}
        message={t('archive.message', { name })}
        confirmLabel={t(isActive ? 'archive.confirm' : 'archive.stopRemindersConfirm')}
        isPending={archivePet.isPending}
        error={archivePet.error}
        onConfirm={() => archivePet.mutate(undefined, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      />
      <ConfirmDialog
        isOpen={openDialog === 'delete'}
        title={t('deletion.title', { name })}
        message={t('deletion.message', { name }) + deletionHint}
        confirmLabel={t('deletion.confirm')}
        isDestructive
        isPending={deletePet.isPending}
        error={deletePet.error}
        onConfirm={() => deletePet.mutate()}
        onCancel={closeDialog}
      />
    </>
  );
}
