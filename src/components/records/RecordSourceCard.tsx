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
  const { fileRef, additionalFileRefs, recordDate, clinic, parseStatus } = record;
  const files = [fileRef, ...additionalFileRefs];
  const [preview, ...laterPhotos] = files.filter(({ pageCount }) => pageCount > 0);
  const description =
    files.length > 1 ? t('pages.count', { count: files.length }) : describeFile(fileRef);
  const documentIcon = <Icon name="document-text-outline" size={28} color="textMuted" />;
  const date = recordDate
    ? formatFullDate(recordDate)
    : t('addedOn', { date: formatFullDate(record.createdAt) });

  const card = (
    <Card style={styles.card}>
      {preview ? (
        <MediaImage
          mediaId={preview.id}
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
        <Text variant="caption" color="textMuted">{`${date} · ${description}`}</Text>
        {preview && (
          <Text variant="captionStrong" color="primary">
            {t('viewOriginal')}
          </Text>
        )}
      </Column>
    </Card>
  );
  if (!preview) return card;
  return <Touchable onPress={() => openMediaViewer(preview, laterPhotos)}>{card}</Touchable>;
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
