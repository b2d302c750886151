import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/design/theme';

/** The lantern of assets/logo.svg. It needs a dark ground. */
export function Logo({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Path
        d="M38 18a10 10 0 0 1 20 0"
        fill="none"
        stroke={colors.onHero}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M34 19h28l7 9H27z"
        fill={colors.onHero}
        stroke={colors.onHero}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Rect x={24} y={33} width={48} height={46} rx={13} fill={colors.accent} />
      <Rect x={29} y={82} width={38} height={6} rx={3} fill={colors.onHero} />
      <G fill={colors.heroSurface}>
        <Path d="M48 55c5 0 11 8 10 12s-6 2-10 2-9 2-10-2 5-12 10-12z" />
        <Ellipse cx={35} cy={54} rx={3.5} ry={4.5} />
        <Ellipse cx={43} cy={46} rx={3.7} ry={5} />
        <Ellipse cx={53} cy={46} rx={3.7} ry={5} />
        <Ellipse cx={61} cy={54} rx={3.5} ry={4.5} />
      </G>
    </Svg>
  );
}
