import { format } from 'date-fns/format';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TRIAGE_APPEARANCE } from '@/components/chat/triageAppearance';
import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { formatDayAndTime, formatRelativeDay, parseDate } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import { formatWeight } from '@/domain/weight';
import { useWeightUnit } from '@/hooks/useWeightUnit';
import type { TimelineEntryResponse, TimelineKind } from '@/network/generated';

import { ENTRY_ROUTES } from './entryRoutes';

const ENTRY_ICONS: Record<TimelineKind, IconName> = {
  weight: 'scale-outline',
  symptom: 'pulse',
  record: 'document-text',
  healthCheck: 'scan',
  nutritionScan: 'nutrition',
  liveCheck: 'videocam',
  reminder: 'checkmark-done',
};

function formatEntryDate({ triage, occurredOn, createdAt }: TimelineEntryResponse): string {
  const date = parseDate(occurredOn);
  // The month's heading has the year.
  if (!isToday(date) && !isYesterday(date)) return format(date, 'MMM d');
  return triage ? formatDayAndTime(createdAt) : formatRelativeDay(date);
}

interface TimelineEntryRowProps {
  entry: TimelineEntryResponse;
  isReadOnly: boolean;
}

export function TimelineEntryRow({ entry, isReadOnly }: TimelineEntryRowProps) {
  const { t } = useTranslation(['timeline', 'chat']);
  const unit = useWeightUnit();
  const { kind, triage, weightKg } = entry;
  // A weight's only screen is its edit form.
  const href = isReadOnly && kind === 'weight' ? undefined : ENTRY_ROUTES[kind](entry);
  const kindTone = kind === 'reminder' ? 'success' : 'primary';
  const tone = triage ? TRIAGE_APPEARANCE[triage].tone : kindTone;
  return (
    <ListRow
      icon={ENTRY_ICONS[kind]}
      iconTone={tone}
      title={
        weightKg === null
          ? entry.title
          : t('weight.entry', { weight: formatWeight(weightKg, unit) })
      }
      subtitle={joinDetails(formatEntryDate(entry), entry.detail)}
      trailing={triage && <Badge tone={tone} label={t(`chat:triage.${triage}.badge`)} />}
      onPress={href ? () => router.push(href) : undefined}
    />
  );
}
