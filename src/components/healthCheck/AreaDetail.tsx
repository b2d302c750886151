import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CitedText } from '@/components/chat/AnswerSectionView';
import { MediaImage } from '@/components/media/MediaImage';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/design/theme';
import { radii } from '@/design/tokens';
import { formatShortDate } from '@/domain/dates';
import type { ComparedArea, HealthCheckResponse } from '@/network/generated';

/** An area's findings, and its photo beside the one from the check before. */
export function AreaDetail({ area, check }: { area: ComparedArea; check: HealthCheckResponse }) {
  const { t } = useTranslation('healthCheck', { keyPrefix: 'result' });
  const { title, notes, background, timeWindow, photoId, previousPhotoId, photoNote } = area;
  return (
    <Card>
      <Row justify="space-between" gap="sm" wrap>
        <Text role="heading" variant="subheading">
          {title}
        </Text>
        {timeWindow && (
          <Badge
            tone="warning"
            icon="time"
            label={t('seeVet', { window: timeWindow.toLowerCase() })}
          />
        )}
      </Row>
      {notes ? <Text selectable>{notes}</Text> : null}
      {background.map((statement) => (
        <Text key={statement.text} variant="note" color="textMuted">
          <CitedText statement={statement} />
        </Text>
      ))}
      {(photoId ?? previousPhotoId) && (
        <Row gap="sm" align="flex-start">
          {check.comparison && (
            <DatedPhoto
              title={title}
              mediaId={previousPhotoId}
              takenAt={check.comparison.createdAt}
            />
          )}
          <DatedPhoto title={title} mediaId={photoId} takenAt={check.createdAt} />
        </Row>
      )}
      {photoNote && (
        <Notice tone="neutral" icon="image">
          {t('photoNote', { note: photoNote })}
        </Notice>
      )}
    </Card>
  );
}

interface DatedPhotoProps {
  title: string;
  mediaId: string | null;
  takenAt: string;
}

function DatedPhoto({ title, mediaId, takenAt }: DatedPhotoProps) {
  const { t } = useTranslation('healthCheck', { keyPrefix: 'result' });
  const styles = useStyles();
  const date = formatShortDate(takenAt);
  return (
    <Column gap="xs" fill>
      {mediaId ? (
        <Touchable
          aria-label={t('photoLabel', { title, date })}
          onPress={() => router.push({ pathname: '/media/[mediaId]', params: { mediaId } })}
        >
          <MediaImage mediaId={mediaId} style={styles.photo} />
        </Touchable>
      ) : (
        <View style={[styles.photo, styles.missingPhoto]}>
          <Text variant="caption" color="textMuted">
            {t('noPhoto')}
          </Text>
        </View>
      )}
      <Text variant="caption" color="textMuted" align="center">
        {date}
      </Text>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radii.input },
  missingPhoto: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
}));
