import type { ViewProps } from 'react-native';

import { createThemedStyles } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';

import { Column } from './Stack';

interface CardProps extends ViewProps {
  /**
   * `hero` is the dark card, whose text uses `onHero` and `onHeroMuted`. `tinted` marks a
   * suggestion. `inset` is a pale panel inside a card or a sheet.
   */
  variant?: 'surface' | 'hero' | 'tinted' | 'inset';
}

export function Card({ variant = 'surface', style, ...props }: CardProps) {
  const styles = useStyles();
  return <Column style={[styles.card, styles[variant], style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.lg, borderRadius: radii.card },
  surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  hero: { backgroundColor: colors.heroSurface },
  tinted: { backgroundColor: colors.primarySurface },
  inset: { backgroundColor: colors.background, borderRadius: radii.button, padding: 14 },
}));
