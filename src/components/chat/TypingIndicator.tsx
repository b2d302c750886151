import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pulse } from '@/components/ui/Pulse';
import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';

const DOT_DELAYS_MS = [0, 200, 400];

export function TypingIndicator() {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('typing')} style={styles.bubble}>
      {DOT_DELAYS_MS.map((delayMs) => (
        <Pulse key={delayMs} delayMs={delayMs} style={styles.dot} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bubble: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    gap: 5,
    padding: 14,
    borderRadius: radii.card,
    borderBottomLeftRadius: spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
  dot: { width: 7, height: 7, borderRadius: radii.pill, backgroundColor: colors.textMuted },
}));
