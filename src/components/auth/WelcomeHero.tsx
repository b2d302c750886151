import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { SpeciesAvatar } from '@/components/pets/SpeciesAvatar';
import { Logo } from '@/components/ui/Logo';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createThemedStyles, useTheme } from '@/design/theme';
import { spacing } from '@/design/tokens';

const GLOW_SIZE = 560;
const COMPACT_WINDOW_HEIGHT = 700;

export function WelcomeHero() {
  const { t } = useTranslation(['auth', 'common']);
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // On a short screen the hero shrinks, so that the emergency link shows without scrolling.
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.xl }]}>
      <View style={[styles.lantern, !isCompact && styles.spaced]}>
        <LanternGlow />
        <View>
          <Logo size={isCompact ? 88 : 128} />
        </View>
      </View>
      <Text role="heading" variant="display" color="onHero">
        {t('common:appName')}
      </Text>
      <Text variant="lead" color="onHeroMuted" align="center" style={styles.tagline}>
        {t('welcome.tagline')}
      </Text>
      {!isCompact && (
        <Row style={styles.avatars}>
          <SpeciesAvatar species="dog" size={40} />
          <SpeciesAvatar species="cat" size={40} />
        </Row>
      )}
    </View>
  );
}

function LanternGlow() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={glowStyles.glow}>
      <Svg width={GLOW_SIZE} height={GLOW_SIZE} viewBox="0 0 100 100">
        <Defs>
          <RadialGradient id="outerGlow">
            <Stop offset={0} stopColor={colors.heroGlow} />
            <Stop offset={1} stopColor={colors.heroGlow} stopOpacity={0} />
          </RadialGradient>
          <RadialGradient id="innerGlow">
            <Stop offset={0} stopColor={colors.accent} stopOpacity={0.5} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={50} cy={50} r={50} fill="url(#outerGlow)" />
        <Circle cx={50} cy={51} r={16} fill="url(#innerGlow)" />
      </Svg>
    </View>
  );
}

const glowStyles = StyleSheet.create({
  glow: { position: 'absolute', width: GLOW_SIZE, height: GLOW_SIZE, pointerEvents: 'none' },
});

const useStyles = createThemedStyles((colors) => ({
  hero: {
    flexGrow: 3,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    overflow: 'hidden',
    padding: spacing.xl,
    borderBottomLeftRadius: 36,
    borderBottomRightRadius: 36,
    backgroundColor: colors.heroSurface,
  },
  lantern: { alignItems: 'center', justifyContent: 'center' },
  spaced: { marginTop: spacing.xxl, marginBottom: spacing.lg },
  tagline: { maxWidth: 300 },
  avatars: { marginTop: spacing.md },
}));
