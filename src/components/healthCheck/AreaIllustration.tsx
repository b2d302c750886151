import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { catColors, dogColors } from '@/design/illustrationColors';
import { createThemedStyles, useTheme } from '@/design/theme';
import { radii } from '@/design/tokens';
import type { BodyArea, Species } from '@/network/generated';

type AreaEllipse = [centerX: number, centerY: number, radiusX: number, radiusY: number];

const AREA_ELLIPSES: Record<Species, Record<BodyArea, AreaEllipse>> = {
  dog: {
    noseMouth: [56, 68, 23, 20],
    eyes: [81, 46, 15, 15],
    ears: [108, 52, 21, 30],
    skinCoat: [177, 92, 56, 33],
    limbsPaws: [128, 141, 30, 24],
    tailRear: [252, 68, 30, 38],
  },
  cat: {
    noseMouth: [89, 81, 17, 12],
    eyes: [103, 61, 11, 11],
    ears: [91, 34, 41, 19],
    skinCoat: [174, 98, 52, 30],
    limbsPaws: [127, 143, 28, 22],
    tailRear: [249, 62, 31, 48],
  },
};

interface AreaIllustrationProps {
  species: Species;
  area: BodyArea;
  label: string;
}

/** A dog or a cat from the side, with a ring around the area to look at. */
export function AreaIllustration({ species, area, label }: AreaIllustrationProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [cx, cy, rx, ry] = AREA_ELLIPSES[species][area];
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg aria-hidden width="100%" height={150} viewBox="0 0 320 176">
        <Ellipse cx={172} cy={158} rx={104} ry={7} fill={colors.heroOverlay} />
        {species === 'dog' ? <Dog /> : <Cat />}
        <G fill="none">
          <Ellipse {...{ cx, cy, rx, ry }} stroke={colors.heroSurface} strokeWidth={6} />
          <Ellipse {...{ cx, cy, rx, ry }} stroke={colors.chartLine} strokeWidth={3} />
        </G>
      </Svg>
    </View>
  );
}

function Dog() {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <G fill="none" stroke={dogColors.coatShadow} strokeWidth={14}>
        <Path d="M143 108l1 41h-5" />
        <Path d="M210 108l4 22-4 19h-5" />
      </G>
      <Path d="M232 82c20-4 30-18 29-38" fill="none" stroke={dogColors.coat} strokeWidth={11} />
      <Path d="M260 54c1-3 1-6 1-10" fill="none" stroke={dogColors.lightMarking} strokeWidth={11} />
      <Path
        d="M112 46c10 14 18 22 36 23h66c18 0 29 11 29 27 0 14-9 24-24 22-12-2-18-5-34-2-18 4-34 8-54 6-24-3-36-22-39-50z"
        fill={dogColors.coat}
      />
      <Path d="M152 69h60c2 14-10 25-30 25s-30-11-30-25z" fill={dogColors.darkMarking} />
      <Path d="M95 84c9 2 18 12 20 32-10-7-17-18-20-32z" fill={dogColors.lightMarking} />
      <G fill="none" stroke={dogColors.coat} strokeWidth={16}>
        <Path d="M124 108v42" />
        <Path d="M227 104l9 25-3 21" />
      </G>
      <G fill="none" stroke={dogColors.lightMarking} strokeWidth={12}>
        <Path d="M126 153h-10" />
        <Path d="M235 153h-10" />
      </G>
      <Circle cx={92} cy={52} r={27} fill={dogColors.coat} />
      <Path d="M62 76c0 12 12 12 13 0z" fill={dogColors.tongue} />
      <Path
        d="M72 52l-19 2c-9 1-11 7-9 13 3 8 12 11 26 10 20-1 20-23 2-25z"
        fill={dogColors.lightMarking}
      />
      <Path d="M52 70c8 3 17 2 24-3" fill="none" stroke={dogColors.features} strokeWidth={1.6} />
      <Ellipse cx={47} cy={58} rx={6} ry={5} fill={dogColors.features} />
      <Circle cx={81} cy={46} r={3.8} fill={dogColors.features} />
      <Circle cx={80} cy={44.7} r={1.2} fill={dogColors.eyeHighlight} />
      <Path
        d="M99 30c14-4 23 10 22 28-1 20-19 23-23 6-2-10-4-29 1-34z"
        fill={dogColors.darkMarking}
      />
    </G>
  );
}

function Cat() {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      <G fill="none" stroke={catColors.darkMarking} strokeWidth={12}>
        <Path d="M141 112l1 39h-4" />
        <Path d="M203 112l4 21-4 18h-4" />
      </G>
      <Path
        d="M224 90c24-4 30-20 24-38-4-14 2-24 14-24"
        fill="none"
        stroke={catColors.coat}
        strokeWidth={11}
      />
      <Path
        d="M110 66c12 10 22 12 38 11 22-1 38-5 56-4 20 1 31 13 30 28-1 14-10 22-24 21-26-2-48 5-78 3-22-2-34-18-38-42z"
        fill={catColors.coat}
      />
      <Path
        d="M156 80q4 8 1 16M174 78q4 10 1 20M192 77q4 8 1 16"
        fill="none"
        stroke={catColors.darkMarking}
        strokeWidth={5}
      />
      <Path d="M97 92c10 0 16 10 18 28-9-6-15-16-18-28z" fill={catColors.lightMarking} />
      <G fill="none" stroke={catColors.coat} strokeWidth={14}>
        <Path d="M123 112v39" />
        <Path d="M219 108l10 24-3 19" />
      </G>
      <G fill="none" stroke={catColors.lightMarking} strokeWidth={11}>
        <Path d="M125 153h-8" />
        <Path d="M228 153h-8" />
      </G>
      <Path d="M62 56l3-32 21 17zM120 56l-3-32-21 17z" fill={catColors.coat} />
      <Ellipse cx={91} cy={64} rx={31} ry={26} fill={catColors.coat} />
      <Path d="M67 46l1-14 10 8zM115 46l-1-14-10 8z" fill={catColors.skin} />
      <Ellipse cx={89} cy={78} rx={12} ry={8} fill={catColors.lightMarking} />
      <G fill={catColors.eye}>
        <Ellipse cx={77} cy={62} rx={5.5} ry={5} />
        <Ellipse cx={102} cy={62} rx={5.5} ry={5} />
      </G>
      <G fill={catColors.features}>
        <Ellipse cx={76.5} cy={62} rx={2.8} ry={4.2} />
        <Ellipse cx={101.5} cy={62} rx={2.8} ry={4.2} />
      </G>
      <Path d="M85 72h8l-4 5z" fill={catColors.nose} />
      <Path d="M83 80q4 2 6-3 2 5 6 3" fill="none" stroke={catColors.features} strokeWidth={1.3} />
      <Path d="M74 75l-22-3M74 79l-21 4M104 75l20-3M104 79l19 4" stroke={catColors.lightMarking} />
    </G>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { borderRadius: radii.card, backgroundColor: colors.heroSurface },
}));
