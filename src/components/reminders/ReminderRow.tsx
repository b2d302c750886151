import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/components/ui/Toast';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/design/tokens';
import { isDue, type Reminder, type ReminderListRow } from '@/domain/reminders';
import { formatRowStatus, formatTimeInSentence } from '@/domain/reminderTexts';
import { useUndoCompletion } from '@/hooks/useReminderCompletion';

import { useMarkReminder } from './useMarkReminder';

const MARK_SIZE = 34;

interface ReminderRowProps {
  row: ReminderListRow;
  now: Date;
  /** Shown when the list mixes pets. */
  petName?: string;
  isReadOnly: boolean;
}

export function ReminderRow({ row, now, petName, isReadOnly }: ReminderRowProps) {
  const { t } = useTranslation(['reminders', 'common']);
  const { reminder, series } = row;
  const { title, category, dose, doneAt, lastGivenAt } = reminder;
  const { markDone, dialog } = useMarkReminder(series);
  const { undo, isBusy, isWaitingForConnection } = useUndoCompletion(reminder);
  const isOverdue = isDue(reminder, now) && !isReadOnly;
  const linkedId = reminder.isProvisional ? reminder.seriesId : reminder.id;
  const canMark = !doneAt && !isReadOnly;

  const showsLastGiven = category === 'medication' && !doneAt && !series.completed && lastGivenAt;
  const notes = [
    !doneAt && dose,
    showsLastGiven && t('status.lastGiven', { time: formatTimeInSentence(lastGivenAt) }),
    isWaitingForConnection && t('status.unsynced'),
  ].filter((note) => typeof note === 'string' && note !== '');

  return (
    <Row gap="none">
      {canMark ? (
        <Touchable
          aria-label={t('actions.markRow', { title })}
          onPress={markDone}
          style={styles.mark}
        >
          <Icon name="ellipse-outline" size={MARK_SIZE} color="inputBorder" />
        </Touchable>
      ) : (
        <View style={styles.mark}>
          <StatusIcon reminder={reminder} />
        </View>
      )}
      <Touchable onPress={() => router.push(`/reminders/${linkedId}`)} style={styles.link}>
        <Column gap="none" fill>
          <Row gap="none" wrap>
            <Text
              variant="bodyStrong"
              color={doneAt ? 'textMuted' : 'text'}
              style={[styles.title, !!doneAt && styles.completed]}
            >
              {title}
            </Text>
            {petName ? <Badge tone="primary" label={petName} /> : null}
          </Row>
          <Text
            variant={isOverdue ? 'captionStrong' : 'caption'}
            color={isOverdue ? 'danger' : 'textMuted'}
          >
            {formatRowStatus(row, now)}
          </Text>
          {notes.map((note, index) => (
            <Text key={index} variant="caption" color="textMuted">
              {note}
            </Text>
          ))}
        </Column>
        {!doneAt && <Icon name="chevron-forward" size={18} color="textMuted" />}
      </Touchable>
      {doneAt && !isReadOnly && (
        <Touchable
          aria-label={t('actions.undoRow', { title })}
          disabled={isBusy}
          onPress={() => undo(undefined, { onError: showErrorToast })}
          style={styles.undo}
        >
          <Text variant="captionStrong" color="primary">
            {t('common:actions.undo')}
          </Text>
        </Touchable>
      )}
      {dialog}
    </Row>
  );
}

function StatusIcon({ reminder: { doneAt, isSkipped } }: { reminder: Reminder }) {
  if (!doneAt) return <Icon name="lock-closed-outline" size={22} color="textMuted" />;
  if (isSkipped) return <Icon name="remove-circle" size={MARK_SIZE} color="textMuted" />;
  return <Icon name="checkmark-circle" size={MARK_SIZE} color="success" />;
}

const styles = StyleSheet.create({
  mark: {
    width: sizes.button,
    height: sizes.button,
    marginLeft: -spacing.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  title: { flexShrink: 1, marginRight: spacing.sm },
  completed: { textDecorationLine: 'line-through' },
  undo: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
