import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { formatTime } from '@/domain/dates';
import { formatDayInSentence, getOutcome } from '@/domain/reminderTexts';
import { useNotificationSchedule } from '@/hooks/useNotificationSchedule';
import { useCompletionQueue } from '@/hooks/useReminderCompletion';
import { useTimeZoneSync } from '@/hooks/useTimeZoneSync';
import { getErrorMessage } from '@/i18n/errorMessages';
import type { ReminderResponse } from '@/network/generated';
import { usePlatformServices } from '@/platform/PlatformServices';

/** The part of reminders that runs on every screen of a signed-in owner. */
export function ReminderServices() {
  const { t } = useTranslation('reminders');
  const { push } = usePlatformServices();
  const [doneElsewhere, setDoneElsewhere] = useState<ReminderResponse[]>([]);
  const closeDialog = () => setDoneElsewhere([]);

  useTimeZoneSync();
  useNotificationSchedule();
  useCompletionQueue({
    onConfirmed: ({ completedReminder, wasDoneOnAnotherDevice }) => {
      if (wasDoneOnAnotherDevice) setDoneElsewhere((earlier) => [...earlier, completedReminder]);
    },
    onRefused: (error, { title }) =>
      showToast(t('completionFailed', { title, reason: getErrorMessage(error) }), 'error'),
  });
  useEffect(
    () => push.subscribeToTaps((seriesId) => router.navigate(`/reminders/${seriesId}`)),
    [push],
  );

  // A toast could be missed, and the owner may be about to give a second dose.
  return (
    <Dialog isOpen={doneElsewhere.length > 0} title={t('alreadyDone.title')} onClose={closeDialog}>
      {doneElsewhere.map((reminder) => {
        const doneAt = reminder.doneAt ?? reminder.dueAt;
        return (
          <Text key={reminder.id} color="textMuted">
            {t(`alreadyDone.${getOutcome(reminder)}`, {
              title: reminder.title,
              day: formatDayInSentence(doneAt),
              time: formatTime(doneAt),
            })}
          </Text>
        );
      })}
      <Button label={t('alreadyDone.dismiss')} onPress={closeDialog} />
    </Dialog>
  );
}
