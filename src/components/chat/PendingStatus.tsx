import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FindVetButton } from '@/components/emergency/FindVetButton';
import { Badge } from '@/components/ui/Badge';
import { Chip } from '@/components/ui/Chip';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { PendingMessage } from '@/domain/pendingMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useOutbox } from '@/query/OutboxProvider';

import { AnswerFailure } from './AnswerFailure';
import { TypingIndicator } from './TypingIndicator';

export function PendingStatus({ pending, isLast }: { pending: PendingMessage; isLast: boolean }) {
  const { t } = useTranslation('outbox');
  const outbox = useOutbox();
  const isOnline = useIsOnline();
  const { body, files, status, error, uploadProgress = 0 } = pending;

  if (status === 'sending') return <TypingIndicator />;
  if (status === 'failed') {
    return (
      <AnswerFailure error={error} onRetry={() => outbox.retry(pending)}>
        {body.text !== '' && files.some(({ mediaId }) => !mediaId) && (
          <Chip label={t('sendWithoutFiles')} onPress={() => outbox.retryWithoutFiles(pending)} />
        )}
        {error && <DiscardChip pending={pending} />}
      </AnswerFailure>
    );
  }
  return (
    <Column gap="sm">
      {status === 'uploading' ? (
        <Row>
          <Column gap="xs" fill>
            <Text variant="caption" color="textMuted" aria-hidden>
              {t('uploading')}
            </Text>
            <ProgressBar label={t('uploading')} fraction={uploadProgress} />
          </Column>
          <DiscardChip pending={pending} />
        </Row>
      ) : (
        <Row justify="flex-end">
          <Badge tone="neutral" icon="time-outline" label={t('queued')} />
        </Row>
      )}
      {isLast && (
        <>
          <Notice tone="warning">{t(isOnline ? 'notRead' : 'notReadOffline')}</Notice>
          <FindVetButton variant="secondary" />
        </>
      )}
    </Column>
  );
}

function DiscardChip({ pending }: { pending: PendingMessage }) {
  const { t } = useTranslation('outbox');
  const outbox = useOutbox();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Chip label={t('discard.action')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        cancelLabel={t('discard.cancel')}
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          outbox.remove(pending);
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
