import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { createThemedStyles } from '@/design/theme';
import { radii } from '@/design/tokens';

export const CONTROL_SIZE = 56;
const MICROPHONE_SIZE = 72;

/** `paused` means that the assistant is speaking, and that a press interrupts it. */
export type MicrophoneState = 'listening' | 'paused' | 'off';

const MICROPHONE_APPEARANCE = {
  listening: { icon: 'mic', label: 'controls.microphoneOff' },
  paused: { icon: 'mic-outline', label: 'controls.interrupt' },
  off: { icon: 'mic-off', label: 'controls.microphoneOn' },
} as const;

export function MicrophoneButton({
  state,
  onPress,
}: {
  state: MicrophoneState;
  onPress: () => void;
}) {
  const { t } = useTranslation('liveCheck');
  const styles = useStyles();
  const { icon, label } = MICROPHONE_APPEARANCE[state];
  return (
    <Touchable
      aria-label={t(label)}
      onPress={() => onPress()}
      style={[styles.button, styles[state]]}
    >
      <Icon name={icon} size={32} color={state === 'listening' ? 'heroSurface' : 'onHero'} />
    </Touchable>
  );
}

interface MuteButtonProps {
  isMuted: boolean;
  onPress: () => void;
  size?: number;
}

export function MuteButton({ isMuted, ...props }: MuteButtonProps) {
  const { t } = useTranslation('liveCheck');
  return (
    <IconButton
      icon={isMuted ? 'volume-mute' : 'volume-high'}
      tone="camera"
      label={t(isMuted ? 'controls.unmute' : 'controls.mute')}
      {...props}
    />
  );
}

export function EndButton(props: { onPress: () => void; size?: number }) {
  const { t } = useTranslation('liveCheck');
  return <IconButton icon="close" tone="emergency" label={t('controls.end')} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MICROPHONE_SIZE,
    height: MICROPHONE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  listening: { backgroundColor: colors.onHero },
  paused: { backgroundColor: colors.cameraOverlay, borderWidth: 2, borderColor: colors.onHero },
  off: { backgroundColor: colors.cameraOverlay },
}));
