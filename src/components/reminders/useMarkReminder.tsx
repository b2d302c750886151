import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { isMarkedEarly, type ReminderSeries } from '@/domain/reminders';
import { formatOutcome, formatTimeInSentence } from '@/domain/reminderTexts';
import { useCompleteReminder } from '@/hooks/useReminderCompletion';

/**
 * Marks the open occurrence of `series`. Right after another mark it asks first, so that a
 * second tap cannot take the next dose off the list. Render `dialog`.
 */
export function useMarkReminder(series: ReminderSeries) {
  const { t } = useTranslation('reminders');
  const completeReminder = useCompleteReminder();
  const [earlyMark, setEarlyMark] = useState<{ isSkipped: boolean } | null>(null);
  const { pending, completed } = series;

  function submitCompletion(isSkipped: boolean) {
    setEarlyMark(null);
    if (!pending) return;
    completeReminder(pending, isSkipped);
    // A device without a vibrator rejects, which changes nothing for the owner.
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  }

  function requestCompletion(isSkipped: boolean) {
    if (isMarkedEarly(series, new Date())) setEarlyMark({ isSkipped });
    else submitCompletion(isSkipped);
  }

  const dialog = earlyMark && pending && completed && (
    <ConfirmDialog
      isOpen
      title={t('early.title')}
      message={t('early.message', {
        previous: formatOutcome(completed),
        due: formatTimeInSentence(pending.dueAt),
      })}
      confirmLabel={t('early.confirm')}
      isDestructive={pending.category === 'medication'}
      onConfirm={() => submitCompletion(earlyMark.isSkipped)}
      onCancel={() => setEarlyMark(null)}
    />
  );
  return {
    markDone: () => requestCompletion(false),
    markSkipped: () => requestCompletion(true),
    dialog,
  };
}
