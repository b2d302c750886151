import { useTranslation } from 'react-i18next';

import { useOutboxStore } from '@/stores/outboxStore';
import { useRecordUploadStore } from '@/stores/recordUploadStore';

import { useQueuedCompletions } from './useReminderCompletion';

/** Says what signing out would lose. It is null when everything has been sent. */
export function useUnsentWarning(): string | null {
  const { t } = useTranslation('outbox');
  const messageCount = useOutboxStore(({ messages }) => messages.length);
  const completionCount = useQueuedCompletions().length;
  const recordCount = useRecordUploadStore(({ uploads }) => uploads.length);
  const totalCount = messageCount + completionCount + recordCount;
  if (totalCount === 0) return null;
  return [
    messageCount > 0 && t('unsent.messages', { count: messageCount }),
    completionCount > 0 && t('unsent.completions', { count: completionCount }),
    recordCount > 0 && t('unsent.records', { count: recordCount }),
    t('unsent.consequence', { count: totalCount }),
  ]
    .filter(Boolean)
    .join(' ');
}
