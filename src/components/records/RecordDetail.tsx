import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { Notice } from '@/components/ui/Notice';
import { summarizeFlaggedResults } from '@/domain/labResults';
import { useDeleteRecord } from '@/hooks/useRecords';
import { useSendMessage } from '@/hooks/useSendMessage';
import type { PetResponse, RecordResponse } from '@/network/generated';
import { selectPet } from '@/stores/selectedPetStore';

import { ProfileOfferCard } from './ProfileOfferCard';
import { RecordContents } from './RecordContents';
import { FailureNotice, PendingNotice, ReviewNotice } from './RecordNotices';
import { RecordSourceCard } from './RecordSourceCard';

interface RecordDetailProps {
  record: RecordResponse;
  /** Undefined while the pets load. */
  pet: PetResponse | undefined;
}

export function RecordDetail({ record, pet }: RecordDetailProps) {
  const { t } = useTranslation(['records', 'chat']);
  const sendMessage = useSendMessage();
  const deletion = useDeleteRecord(record);
  const isEditable = pet?.status === 'active';
  const hasContent = record.parseStatus === 'parsed' || record.detail !== null;
  const summary =
    record.type === 'lab' && summarizeFlaggedResults(record.extracted.items, record.id);

  function askAboutRecord() {
    selectPet(record.petId);
    sendMessage(record.petId, { text: t('askText', { title: record.title }), recordId: record.id });
    router.dismissTo('/');
  }

  return (
    <>
      <RecordSourceCard record={record} />
      {pet?.status === 'archived' && (
        <Notice tone="neutral" icon="archive">
          {t('chat:archived', { name: pet.name })}
        </Notice>
      )}
      {record.parseStatus === 'pending' && <PendingNotice />}
      <FailureNotice record={record} isEditable={isEditable} />
      {summary && <Notice tone="warning">{summary}</Notice>}
      <ReviewNotice record={record} isEditable={isEditable} />
      {isEditable && record.profileOffer && (
        <ProfileOfferCard recordId={record.id} offer={record.profileOffer} petName={pet.name} />
      )}
      <RecordContents record={record} />
      {isEditable && hasContent && (
        <Button
          label={t('ask')}
          variant="secondary"
          icon="chatbubble-ellipses-outline"
          onPress={askAboutRecord}
        />
      )}
      {isEditable && (
        <DeleteButton
          label={t('delete.action')}
          title={t('delete.title')}
          message={t('delete.message')}
          doneText={t('delete.done')}
          deletion={deletion}
        />
      )}
    </>
  );
}
