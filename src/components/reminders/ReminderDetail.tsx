import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/components/ui/Toast';
import { formatDayAndTime, formatFullDate, parseDate } from '@/domain/dates';
import { isDue, isMarkedEarly, type Reminder, type ReminderSeries } from '@/domain/reminders';
import { formatOutcome, formatSchedule, formatTimeInSentence } from '@/domain/reminderTexts';
import { joinDetails } from '@/domain/text';
import { useNow } from '@/hooks/useNow';
import { useUndoCompletion } from '@/hooks/useReminderCompletion';
import type { PetResponse, ReminderCategory } from '@/network/generated';

import { DeleteReminderButton } from './DeleteReminderButton';
import { ArchivedPetNotice } from './ReminderNotices';
import { useMarkReminder } from './useMarkReminder';

const CATEGORY_ICONS: Record<ReminderCategory, IconName> = {
  medication: 'bandage',
  booster: 'shield-checkmark',
  checkup: 'calendar',
};
const UPCOMING_COUNT = 3;

export function ReminderDetail({ series, pet }: { series: ReminderSeries; pet?: PetResponse }) {
  const { t } = useTranslation('reminders');
  const now = useNow();
  const { markDone, markSkipped, dialog } = useMarkReminder(series);
  const { current, pending, completed } = series;
  const isWritable = pet?.status === 'active';
  const isMedication = current.category === 'medication';
  const isOverdue = isDue(current, now);

  return (
    <>
      <Card>
        <Row>
          <IconTile icon={CATEGORY_ICONS[current.category]} size={52} />
          <Column gap="none" fill>
            <Text role="heading" variant="heading">
              {current.title}
            </Text>
            <Text variant="caption" color="textMuted">
              {joinDetails(pet?.name, t(`categories.${current.category}`))}
            </Text>
          </Column>
        </Row>
        {completed && <CompletionNotice reminder={completed} isWritable={isWritable} />}
        {pending && (
          <Row gap="sm" wrap>
            <Text variant="subheading">
              {t(completed ? 'detail.nextDue' : 'detail.due', {
                time: formatTimeInSentence(pending.dueAt),
              })}
            </Text>
            {isOverdue && <Badge tone="danger" icon="alert-circle" label={t('status.overdue')} />}
          </Row>
        )}
        {current.dose && <Text>{t('dose', { dose: current.dose })}</Text>}
        {pending && isWritable && (
          <Column gap="xs">
            <Button
              label={t(isMedication ? 'actions.markGiven' : 'actions.markDone')}
              icon="checkmark"
              variant={isMarkedEarly(series, now) ? 'secondary' : 'primary'}
              onPress={markDone}
            />
            <Button
              label={t(isMedication ? 'actions.skipDose' : 'actions.skip')}
              variant="text"
              onPress={markSkipped}
            />
          </Column>
        )}
      </Card>
      {pet?.status === 'archived' && <ArchivedPetNotice pet={pet} />}
      {isOverdue && isMedication && <Notice tone="neutral">{t('detail.missedDose')}</Notice>}
      <ReminderFacts reminder={current} />
      {isWritable && !completed?.queuedCompletion && <DeleteReminderButton reminder={current} />}
      {dialog}
    </>
  );
}

function CompletionNotice({ reminder, isWritable }: { reminder: Reminder; isWritable: boolean }) {
  const { t } = useTranslation(['reminders', 'common']);
  const { undo, isBusy, isWaitingForConnection } = useUndoCompletion(reminder);
  const undoChip = isWritable && reminder.status === 'done' && (
    <Chip
      label={t('common:actions.undo')}
      isDisabled={isBusy}
      onPress={() => undo(undefined, { onError: showErrorToast })}
    />
  );
  return (
    <Notice tone={reminder.isSkipped ? 'neutral' : 'success'} actions={undoChip}>
      {joinDetails(formatOutcome(reminder), isWaitingForConnection && t('status.unsynced'))}
    </Notice>
  );
}

function ReminderFacts({ reminder }: { reminder: Reminder }) {
  const { t } = useTranslation('reminders');
  const { category, dueAt, endsOn, lastGivenAt, upcomingOccurrences } = reminder;
  const upcoming = upcomingOccurrences
    .filter((time) => parseDate(time) > parseDate(dueAt))
    .slice(0, UPCOMING_COUNT);
  const facts: [IconName, string, string | null][] = [
    ['repeat', t('detail.repeats'), formatSchedule(reminder)],
    [
      'checkmark-done',
      t(category === 'medication' ? 'detail.lastGiven' : 'detail.lastDone'),
      lastGivenAt && formatDayAndTime(lastGivenAt),
    ],
    ['notifications-outline', t('detail.upcoming'), upcoming.map(formatDayAndTime).join('\n')],
    ['flag-outline', t('detail.endsOn'), endsOn && formatFullDate(endsOn)],
  ];
  const rows = facts.flatMap(([icon, label, value]) =>
    value ? [<ListRow key={label} icon={icon} title={label} subtitle={value} />] : [],
  );
  return rows.length > 0 ? <ListGroup>{rows}</ListGroup> : null;
}
