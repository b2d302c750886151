import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openMediaViewer } from '@/components/media/Attachments';
import { MediaImage } from '@/components/media/MediaImage';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/design/theme';
import { spacing } from '@/design/tokens';
import { formatFullDate } from '@/domain/dates';
import { describeFile } from '@/domain/records';
import type { RecordResponse } from '@/network/generated';

/** Where the record comes from. Pressing it opens the original file. */
export function RecordSourceCard({ record }: { record: RecordResponse }) {
  const { t } = useTranslation('records');
  const styles = useStyles();
  const { fileRef, recordDate, clinic, parseStatus } = record;
  const hasPreview = fileRef.pageCount > 0;
  const documentIcon = <Icon name="document-text-outline" size={28} color="textMuted" />;
  const date = recordDate
    ? formatFullDate(recordDate)
    : t('addedOn', { date: formatFullDate(record.createdAt) });

  const card = (
    <Card style={styles.card}>
      {hasPreview ? (
        <MediaImage
          mediaId={fileRef.id}
          contentPosition="top"
          placeholder={documentIcon}
          style={styles.thumbnail}
        />
      ) : (
        <View style={styles.thumbnail}>{documentIcon}</View>
      )}
      <Column gap="xs" fill>
        {parseStatus === 'parsed' || record.type !== 'other' ? (
          <Badge label={t(`types.${record.type}`)} />
        ) : (
          <Badge tone="neutral" label={t('notRead')} />
        )}
        {clinic ? <Text variant="bodyStrong">{clinic}</Text> : null}
        <Text variant="caption" color="textMuted">{`${date} · ${describeFile(fileRef)}`}</Text>
        {hasPreview && (
          <Text variant="captionStrong" color="primary">
            {t('viewOriginal')}
          </Text>
        )}
      </Column>
    </Card>
  );
  return hasPreview ? <Touchable onPress={() => openMediaViewer(fileRef)}>{card}</Touchable> : card;
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: {
    width: 74,
    height: 94,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
