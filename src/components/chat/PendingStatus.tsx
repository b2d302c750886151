import { useTranslation } from 'react-i18next';

import { FindVetButton } from '@/components/emergency/FindVetButton';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import type { PendingMessage } from '@/domain/pendingMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSendMessage } from '@/hooks/useSendMessage';

import { AnswerFailure } from './AnswerFailure';
import { TypingIndicator } from './TypingIndicator';

export function PendingStatus({ pending, isLast }: { pending: PendingMessage; isLast: boolean }) {
  const { t } = useTranslation('chat');
  const sendMessage = useSendMessage();
  const isOnline = useIsOnline();
  const { petId, body, status, error } = pending;

  if (status === 'sending') return <TypingIndicator />;
  if (status === 'failed') {
    return <AnswerFailure error={error} onRetry={() => sendMessage(petId, body)} />;
  }
  return (
    <Column gap="sm">
      <Row justify="flex-end">
        <Badge tone="neutral" icon="time-outline" label={t('pending.queued')} />
      </Row>
      {isLast && !isOnline && (
        <>
          <Notice tone="warning">{t('pending.notRead')}</Notice>
          <FindVetButton variant="secondary" />
        </>
      )}
    </Column>
  );
}
