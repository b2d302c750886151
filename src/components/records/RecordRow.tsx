import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useTheme } from '@/design/theme';
import { formatShortDate } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import type { RecordSummary } from '@/network/generated';

import { RECORD_ICONS } from './recordIcons';

export function RecordRow({ record }: { record: RecordSummary }) {
  const { t } = useTranslation('records');
  const { colors } = useTheme();
  const { title, parseStatus, parseFailure } = record;
  const openRecord = () => router.push(`/records/${record.id}`);

  if (parseStatus === 'pending') {
    return (
      <ListRow
        icon="document-text"
        title={title}
        subtitle={t('status.pending')}
        trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
        onPress={openRecord}
      />
    );
  }
  if (parseFailure && !record.detail) {
    return (
      <ListRow
        icon="alert-circle"
        iconTone="danger"
        title={title}
        subtitle={t('status.failed', { cause: t(`shortFailures.${parseFailure}`) })}
        subtitleColor="danger"
        onPress={openRecord}
      />
    );
  }
  const dateLine = joinDetails(formatShortDate(record.listedOn), record.detail);
  return (
    <ListRow
      icon={RECORD_ICONS[record.type]}
      title={title}
      subtitle={[record.clinic, dateLine].filter(Boolean).join('\n')}
      trailing={
        record.needsReview ? <Badge tone="warning" label={t('status.needsReview')} /> : null
      }
      onPress={openRecord}
    />
  );
}
