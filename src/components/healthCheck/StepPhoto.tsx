import { useCameraPermissions } from 'expo-camera';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, StyleSheet } from 'react-native';

import { MediaImage } from '@/components/media/MediaImage';
import { useFilePicker } from '@/components/media/useFilePicker';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import type { PhotoReview } from '@/hooks/useHealthChecks';
import { getErrorMessage } from '@/i18n/errorMessages';
import type { HealthCheckStep } from '@/network/generated';

import { StepCamera } from './StepCamera';

const PHOTO_SIZE = 56;

interface StepPhotoProps {
  step: HealthCheckStep;
  review: PhotoReview;
  onRemove: () => void;
}

export function StepPhoto({ step, review, onRemove }: StepPhotoProps) {
  const { t } = useTranslation(['healthCheck', 'common']);
  const { colors } = useTheme();
  const [, requestPermission] = useCameraPermissions();
  const [cameraState, setCameraState] = useState<'closed' | 'open' | 'unavailable'>('closed');
  const { pickFiles, dialogs } = useFilePicker();
  const problem = review.data?.problem;
  const { photoId } = step;

  async function openCamera() {
    setCameraState((await requestPermission()).granted ? 'open' : 'unavailable');
  }

  async function choosePhoto() {
    const [photo] = await pickFiles('library');
    if (!photo) return;
    setCameraState('closed');
    review.mutate(photo);
  }

  function removePhoto() {
    review.reset();
    onRemove();
  }

  function getTitle(): string {
    if (review.isPending) return t('photo.checking');
    return t(photoId ? 'photo.added' : 'photo.title');
  }

  return (
    <Card style={styles.card}>
      <Row>
        {photoId ? (
          <MediaImage
            mediaId={photoId}
            label={t('photo.label', { title: step.title })}
            style={styles.photo}
          />
        ) : (
          <IconTile icon="camera" size={PHOTO_SIZE} />
        )}
        <Column gap="none" fill aria-live="polite">
          <Text variant="bodyStrong">{getTitle()}</Text>
          <Text variant="caption" color="textMuted">
            {step.photoHint}
          </Text>
        </Column>
        {review.isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
        {photoId && !review.isPending && (
          <IconButton
            icon="trash-outline"
            tone="plain"
            label={t('photo.remove')}
            onPress={removePhoto}
          />
        )}
      </Row>
      {problem && (
        <Notice tone="warning" actions={<Chip label={t('photo.keep')} onPress={review.reset} />}>
          {t(`photo.problems.${problem}`)}
        </Notice>
      )}
      {review.isError && (
        <Notice
          tone="danger"
          actions={
            <Chip
              label={t('common:actions.retry')}
              onPress={() => review.mutate(review.variables)}
            />
          }
        >
          {getErrorMessage(review.error)}
        </Notice>
      )}
      {cameraState === 'unavailable' && (
        <Notice
          tone="neutral"
          actions={
            <Chip label={t('photo.openSettings')} onPress={() => void Linking.openSettings()} />
          }
        >
          {t('photo.cameraUnavailable')}
        </Notice>
      )}
      <ChipRow>
        <Chip
          label={t(photoId ? 'photo.retake' : 'photo.take')}
          isSelected={!photoId || !!problem}
          isDisabled={review.isPending}
          onPress={() => void openCamera()}
        />
        <Chip
          label={t('photo.choose')}
          isDisabled={review.isPending}
          onPress={() => void choosePhoto()}
        />
      </ChipRow>
      {cameraState === 'open' && (
        <StepCamera
          hint={step.photoHint}
          hasTorch={step.area !== 'eyes'}
          onCapture={(photo) => {
            setCameraState('closed');
            review.mutate(photo);
          }}
          onUnavailable={() => setCameraState('unavailable')}
          onClose={() => setCameraState('closed')}
        />
      )}
      {dialogs}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  photo: { width: PHOTO_SIZE, height: PHOTO_SIZE, borderRadius: radii.input },
});
