import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createThemedStyles } from '@/design/theme';
import { radii, sizes, spacing } from '@/design/tokens';
import { getErrorMessage } from '@/i18n/errorMessages';

import { Icon } from './Icon';
import { Text } from './Text';

const APPEARANCES = {
  success: { icon: 'checkmark-circle', color: 'chartLine' },
  error: { icon: 'alert-circle', color: 'accent' },
  info: { icon: 'information-circle', color: 'onHeroMuted' },
} as const;

type ToastType = keyof typeof APPEARANCES;

export function showToast(text: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: text, visibilityTime: type === 'success' ? 3000 : 6000 });
  AccessibilityInfo.announceForAccessibility(text);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

function ToastCard({ type, text }: { type: ToastType; text: string | undefined }) {
  const styles = useStyles();
  if (!text) return null;
  return (
    <View style={styles.card}>
      <Icon name={APPEARANCES[type].icon} color={APPEARANCES[type].color} />
      <Text color="onHero" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => <ToastCard type="success" text={text1} />,
  error: ({ text1 }) => <ToastCard type="error" text={text1} />,
  info: ({ text1 }) => <ToastCard type="info" text={text1} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The offset keeps the header's back and emergency buttons uncovered.
  return <Toast config={toastConfig} topOffset={insets.top + 68} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    maxWidth: '92%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.heroSurface,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  text: { flexShrink: 1 },
}));
