import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { LightStatusBar } from '@/components/ui/LightStatusBar';
import { createThemedStyles } from '@/design/theme';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLiveCheck } from '@/hooks/useLiveCheck';
import { useLiveCheckPermissions, type Limitation } from '@/hooks/useLiveCheckPermissions';
import { useSpokenReply } from '@/hooks/useVoice';
import type { PetResponse } from '@/network/generated';

import { EmergencyView } from './EmergencyView';
import { EndedView } from './EndedView';
import { LiveCheckFrame } from './LiveCheckFrame';
import { LiveView } from './LiveView';

/** Starts a check once there is a connection. A check that loses it handles that itself. */
export function LiveCheckFlow({ pet }: { pet: PetResponse }) {
  const { t } = useTranslation('liveCheck');
  const isOnline = useIsOnline();
  const [hasStarted, setHasStarted] = useState(isOnline);
  const [attemptIndex, setAttemptIndex] = useState(0);
  if (isOnline && !hasStarted) setHasStarted(true);

  if (hasStarted) {
    const restartCheck = () => setAttemptIndex(attemptIndex + 1);
    return <PermissionRequest key={attemptIndex} pet={pet} onRestart={restartCheck} />;
  }
  return (
    <LiveCheckFrame>
      <EmptyState
        icon="cloud-offline"
        title={t('needsConnection')}
        message={t('offlineMessage')}
        action={{ label: t('ended.openChat'), onPress: () => router.dismissTo('/') }}
      />
    </LiveCheckFrame>
  );
}

interface CheckProps {
  pet: PetResponse;
  onRestart: () => void;
}

/** Connects only after the prompts, during which Android reports the app as backgrounded. */
function PermissionRequest(props: CheckProps) {
  const styles = useStyles();
  const limitation = useLiveCheckPermissions();
  if (limitation !== undefined) return <RunningCheck {...props} limitation={limitation} />;
  return (
    <View style={styles.backdrop}>
      <LightStatusBar />
    </View>
  );
}

function RunningCheck({
  pet,
  limitation,
  onRestart,
}: CheckProps & { limitation: Limitation | null }) {
  const check = useLiveCheck(pet.id);
  const { phase, endReason, reply } = check;
  const voice = useSpokenReply(phase === 'live' ? reply : null);
  const isEmergency = reply?.answer.triage === 'emergency';
  const isFinished = phase === 'ended' && endReason === 'finished' && !isEmergency;

  useEffect(() => {
    if (isFinished) router.dismissTo('/');
  }, [isFinished]);

  if (isEmergency) {
    return <EmergencyView answer={reply.answer} check={check} voice={voice} petName={pet.name} />;
  }
  if (phase === 'ended' && endReason && endReason !== 'finished') {
    return <EndedView check={check} reason={endReason} petName={pet.name} onRestart={onRestart} />;
  }
  return <LiveView check={check} voice={voice} petName={pet.name} limitation={limitation} />;
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: colors.cameraBackground },
}));
