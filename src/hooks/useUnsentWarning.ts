import { useTranslation } from 'react-i18next';

import { useOutboxStore } from '@/stores/outboxStore';

import { useQueuedCompletions } from './useReminderCompletion';

/** Says what signing out would lose. It is null when everything has been sent. */
export function useUnsentWarning(): string | null {
  const { t } = useTranslation('outbox');
  const messageCount = useOutboxStore(({ messages }) => messages.length);
  const completionCount = useQueuedCompletions().length;
  if (messageCount + completionCount === 0) return null;
  return [
    messageCount > 0 && t('unsent.messages', { count: messageCount }),
    completionCount > 0 && t('unsent.completions', { count: completionCount }),
    t('unsent.consequence', { count: messageCount + completionCount }),
  ]
    .filter(Boolean)
    .join(' ');
}
