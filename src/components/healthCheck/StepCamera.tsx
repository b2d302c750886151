import { useMutation } from '@tanstack/react-query';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/IconButton';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import { QueuedModal } from '@/components/ui/QueuedModal';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';
import type { LocalFile } from '@/platform/files';
import { usePlatformServices } from '@/platform/PlatformServices';

interface StepCameraProps {
  hint: string;
  /** False where a bright light would dazzle the pet. */
  hasTorch: boolean;
  onCapture: (photo: LocalFile) => void;
  onUnavailable: () => void;
  onClose: () => void;
}

/** A full-screen viewfinder. It needs the camera permission. */
export function StepCamera({ hint, hasTorch, onCapture, onUnavailable, onClose }: StepCameraProps) {
  const { t } = useTranslation(['healthCheck', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { filePicker } = usePlatformServices();
  const camera = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const capture = useMutation({
    // A shutter sound startles the pet.
    mutationFn: async (view: CameraView) =>
      filePicker.resizePhoto(await view.takePictureAsync({ shutterSound: false })),
    // A camera can report that it is ready before it has delivered its first frame.
    retry: 3,
    retryDelay: 250,
  });

  return (
    <QueuedModal animationType="fade" aria-label={hint} onRequestClose={onClose}>
      <LightStatusBar />
      <View style={styles.screen}>
        <CameraView
          ref={camera}
          enableTorch={isTorchOn}
          onCameraReady={() => setIsReady(true)}
          onMountError={onUnavailable}
          style={StyleSheet.absoluteFill}
        />
        <Column
          fill
          justify="space-between"
          style={[styles.controls, { marginTop: insets.top, marginBottom: insets.bottom }]}
        >
          <Row justify="space-between">
            <IconButton
              icon="close"
              tone="camera"
              label={t('common:actions.close')}
              onPress={onClose}
            />
            {hasTorch && (
              <IconButton
                icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
                tone="camera"
                label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
                onPress={() => setIsTorchOn(!isTorchOn)}
              />
            )}
          </Row>
          <View style={styles.guide} />
          <Column align="center" gap="lg">
            <Badge tone="camera" icon="scan" label={capture.isError ? t('camera.failed') : hint} />
            <Touchable
              aria-label={t('camera.capture')}
              disabled={!isReady || capture.isPending}
              onPress={() =>
                camera.current && capture.mutate(camera.current, { onSuccess: onCapture })
              }
              style={styles.shutter}
            >
              <View style={styles.shutterCenter} />
            </Touchable>
          </Column>
        </Column>
      </View>
    </QueuedModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.cameraBackground },
  controls: { padding: spacing.lg, paddingBottom: spacing.xl },
  guide: {
    alignSelf: 'center',
    width: '80%',
    aspectRatio: 1,
    borderRadius: radii.sheet,
    borderWidth: 3,
    borderColor: colors.onHero,
  },
  shutter: { padding: 4, borderRadius: radii.pill, borderWidth: 3, borderColor: colors.onHero },
  shutterCenter: {
    width: 62,
    height: 62,
    borderRadius: radii.pill,
    backgroundColor: colors.onHero,
  },
}));
