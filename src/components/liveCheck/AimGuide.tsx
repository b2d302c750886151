import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { createThemedStyles, useTheme } from '@/design/theme';
import { radii, spacing } from '@/design/tokens';

const MAX_BRACKET_SIDE = 260;
const MIN_BRACKET_SIDE = 80;
const BRACKETS =
  'M1 19V11A10 10 0 0 1 11 1H19M81 1H89A10 10 0 0 1 99 11V19M99 81V89A10 10 0 0 1 89 99H81M19 99H11A10 10 0 0 1 1 89V81';

export function HintPill({ icon, text }: { icon: IconName; text: string }) {
  const styles = useStyles();
  return (
    <Row gap="sm" aria-live="polite" style={styles.pill}>
      <Icon name={icon} size={18} color="onAccent" />
      <Text variant="bodyStrong" color="onAccent" maxFontSizeMultiplier={1.5} style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

/** Corner brackets that shrink to the space that the captions leave. */
export function AimBrackets() {
  const styles = useStyles();
  const { colors } = useTheme();
  const [side, setSide] = useState(0);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setSide(Math.min(layout.width, layout.height, MAX_BRACKET_SIDE))
      }
    >
      {side >= MIN_BRACKET_SIDE && (
        <Svg width={side} height={side} viewBox="0 0 100 100" style={styles.brackets}>
          <Path
            d={BRACKETS}
            fill="none"
            stroke={colors.onHero}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
        </Svg>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    alignSelf: 'center',
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
    backgroundColor: colors.accent,
  },
  text: { flexShrink: 1 },
  area: { flex: 1, alignItems: 'center' },
  brackets: { position: 'absolute' },
}));
