import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { catColors, dogColors } from '@/design/illustrationColors';
import type { Species } from '@/network/generated';

export function SpeciesAvatar({ species, size }: { species: Species; size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48" style={{ flexShrink: 0 }}>
      {species === 'dog' ? <DogFace /> : <CatFace />}
    </Svg>
  );
}

function DogFace() {
  return (
    <>
      <Circle cx={24} cy={24} r={24} fill={dogColors.background} />
      <Rect x={13} y={12} width={22} height={27} rx={11} fill={dogColors.coat} />
      <Path
        d="M17 13c-7-1-10 9-8 15 5 3 8-7 8-15zM31 13c7-1 10 9 8 15-5 3-8-7-8-15z"
        fill={dogColors.darkMarking}
      />
      <Ellipse cx={24} cy={32.5} rx={6.5} ry={6} fill={dogColors.lightMarking} />
      <Circle cx={19.5} cy={23.5} r={1.7} fill={dogColors.features} />
      <Circle cx={28.5} cy={23.5} r={1.7} fill={dogColors.features} />
      <Ellipse cx={24} cy={30} rx={2.7} ry={2} fill={dogColors.features} />
    </>
  );
}

function CatFace() {
  return (
    <>
      <Circle cx={24} cy={24} r={24} fill={catColors.background} />
      <Path d="M11 12l9 6h8l9-6 1 16c0 7-6 11-14 11S10 35 10 28z" fill={catColors.darkMarking} />
      <Path d="M13.5 16.5l4 2.8-4.3 3.2zM34.5 16.5l-4 2.8 4.3 3.2z" fill={catColors.skin} />
      <Circle cx={18.5} cy={27} r={2} fill={catColors.eye} />
      <Circle cx={29.5} cy={27} r={2} fill={catColors.eye} />
      <Path d="M22 31h4l-2 2.4z" fill={catColors.skin} />
    </>
  );
}
