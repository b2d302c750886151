import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenScrollView } from '@/components/ui/Screen';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { LiveCheck } from '@/hooks/useLiveCheck';
import { getErrorMessage } from '@/i18n/errorMessages';
import type { EndReason } from '@/query/LiveCheckSession';

import { LiveCheckFrame } from './LiveCheckFrame';

const ICONS = {
  background: 'videocam-off',
  connectionLost: 'cloud-offline',
  timeLimit: 'time',
  refused: 'alert-circle',
  saveFailed: 'alert-circle',
} as const;

interface EndedViewProps {
  check: LiveCheck;
  reason: Exclude<EndReason, 'finished'>;
  petName: string;
  onRestart: () => void;
}

/** Says why the check stopped without the owner's asking, and what was kept. */
export function EndedView({ check, reason, petName, onRestart }: EndedViewProps) {
  const { t } = useTranslation('liveCheck');
  const isOnline = useIsOnline();

  function getMessage(): string {
    if (check.isUnanswered) return t('ended.queuedMessage', { name: petName });
    if (reason === 'refused' || reason === 'saveFailed') return getErrorMessage(check.error);
    const isKept = check.hasSummary ?? check.ownerText !== null;
    return isKept ? t('ended.keptMessage', { name: petName }) : t('ended.emptyMessage');
  }

  const footer = (
    <>
      <Button label={t('ended.openChat')} onPress={() => router.dismissTo('/')} />
      <Button
        label={isOnline ? t('ended.restart') : t('needsConnection')}
        icon="videocam"
        variant="secondary"
        isDisabled={!isOnline}
        onPress={onRestart}
      />
    </>
  );
  return (
    <LiveCheckFrame footer={footer}>
      <ScreenScrollView>
        <EmptyState
          icon={ICONS[reason]}
          tone="warning"
          title={t(`ended.${reason}`)}
          message={getMessage()}
        />
      </ScreenScrollView>
    </LiveCheckFrame>
  );
}
