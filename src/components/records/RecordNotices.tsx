import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { showErrorToast } from '@/components/ui/Toast';
import { useTheme } from '@/design/theme';
import { useRetryParsing } from '@/hooks/useRecords';
import type { RecordResponse } from '@/network/generated';

interface RecordNoticeProps {
  record: RecordResponse;
  isEditable: boolean;
}

export function openRecordForm(recordId: string): void {
  router.push(`/records/${recordId}/edit`);
}

export function PendingNotice() {
  const { t } = useTranslation('records');
  const { colors } = useTheme();
  return (
    <Card variant="tinted">
      <Row>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Column gap="none" fill aria-live="polite">
          <Text variant="bodyStrong">{t('pending.title')}</Text>
          <Text variant="caption">{t('pending.message')}</Text>
        </Column>
      </Row>
    </Card>
  );
}

export function FailureNotice({ record, isEditable }: RecordNoticeProps) {
  const { t } = useTranslation('records');
  const retryParsing = useRetryParsing(record.id);
  if (!record.parseFailure) return null;
  const actions = [
    <Chip
      key="retry"
      icon="refresh"
      label={t('retry')}
      isDisabled={retryParsing.isPending}
      onPress={() => retryParsing.mutate(undefined, { onError: showErrorToast })}
    />,
    <Chip key="edit" label={t('typeDetails')} onPress={() => openRecordForm(record.id)} />,
  ];
  return (
    <Notice tone="danger" actions={isEditable && actions}>
      {`${t(`failures.${record.parseFailure}`)} ${t('fileKept')}`}
    </Notice>
  );
}

/** Lists the fields that the reader was unsure of, each with the reason. */
export function ReviewNotice({ record, isEditable }: RecordNoticeProps) {
  const { t } = useTranslation('records');
  const fields = (['recordDate', 'clinic', 'weightKg'] as const).map((name) => ({
    name: t(`fields.${name}`),
    reviewReason: record.reviewReasons[name],
  }));
  const namesByReason = new Map<string, string[]>();
  for (const { name, reviewReason } of [...fields, ...record.extracted.items, ...record.vaccines]) {
    if (!reviewReason) continue;
    const reason = t(`review.reasons.${reviewReason}`);
    namesByReason.set(reason, [...(namesByReason.get(reason) ?? []), name]);
  }
  if (namesByReason.size === 0) return null;

  const action = <Chip label={t('review.action')} onPress={() => openRecordForm(record.id)} />;
  return (
    <Notice tone="warning" icon="help-circle" actions={isEditable && action}>
      {t('review.title')}
      {[...namesByReason].map(([reason, names]) => (
        <Text key={reason} variant="note">
          <Text variant="captionStrong">{`\n${names.join(', ')}: `}</Text>
          {reason}
        </Text>
      ))}
    </Notice>
  );
}
