import { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { usePlatformServices } from '@/platform/PlatformServices';
import type { LiveCheckSession } from '@/query/LiveCheckSession';

const FRAME_WIDTH = 540;
const FRAME_PAUSE_MS = 750;
const MAX_FAILED_CAPTURE_COUNT = 5;

interface LiveCameraProps {
  session: LiveCheckSession;
  isTorchOn: boolean;
  onFailure: () => void;
}

/** The viewfinder. It samples silent frames in sequence, because overlapping captures throw. */
export function LiveCamera({ session, isTorchOn, onFailure }: LiveCameraProps) {
  const { encodeFrame } = usePlatformServices();
  const camera = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  const reportFailure = useEffectEvent(onFailure);

  useEffect(() => {
    if (!isReady) return;
    let isActive = true;
    let failureCount = 0;
    let timer = setTimeout(sampleFrame, 0);

    async function sampleFrame() {
      try {
        if (camera.current && session.isReadyForFrame) {
          const picture = await camera.current.takePictureAsync({ shutterSound: false });
          session.sendFrame(await encodeFrame(picture.uri, FRAME_WIDTH));
          failureCount = 0;
        }
      } catch {
        // A single capture can fail while the camera refocuses or is interrupted.
        failureCount += 1;
      }
      if (!isActive) return;
      if (failureCount >= MAX_FAILED_CAPTURE_COUNT) reportFailure();
      else timer = setTimeout(sampleFrame, FRAME_PAUSE_MS);
    }

    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [isReady, session, encodeFrame]);

  return (
    <CameraView
      ref={camera}
      animateShutter={false}
      flash="off"
      pictureSize="1280x720"
      enableTorch={isTorchOn}
      onCameraReady={() => setIsReady(true)}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
