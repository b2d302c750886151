import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportRow } from '@/components/settings/ExportRow';
import { PointList } from '@/components/settings/PointList';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { BackHeader } from '@/components/ui/Headers';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenScrollView } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { showToast } from '@/components/ui/Toast';
import { formatFullDate } from '@/domain/dates';
import { useRequestAccountDeletion } from '@/hooks/useAccount';
import { useSubscription } from '@/hooks/useSubscription';

const STAGES = [
  { key: 'now', icon: 'log-out', tone: 'primary' },
  { key: 'grace', icon: 'time', tone: 'warning' },
  { key: 'purge', icon: 'trash', tone: 'danger' },
] as const;

export default function DeleteAccountScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'deletion' });
  const [isConfirming, setIsConfirming] = useState(false);
  const willRenew = useSubscription().data?.willRenew;
  const deletion = useRequestAccountDeletion(({ purgeAt }) => {
    if (purgeAt) showToast(t('requested', { date: formatFullDate(purgeAt) }), 'info');
  });
  return (
    <Screen header={<BackHeader title={t('title')} />}>
      <ScreenScrollView>
        <SectionLabel>{t('whatHappens')}</SectionLabel>
        <PointList points={STAGES} getText={(path) => t(path)} />
        {willRenew && <Notice tone="warning">{t('renewal')}</Notice>}
        <SectionLabel>{t('keepCopy')}</SectionLabel>
        <ListGroup>
          <ExportRow />
        </ListGroup>
        <Button variant="danger" label={t('action')} onPress={() => setIsConfirming(true)} />
      </ScreenScrollView>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('confirmTitle')}
        message={t('confirmMessage')}
        confirmLabel={t('confirm')}
        isDestructive
        isPending={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
        onCancel={() => {
          setIsConfirming(false);
          deletion.reset();
        }}
      />
    </Screen>
  );
}
