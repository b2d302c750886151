import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/design/theme';
import type { Maps } from '@/platform/maps';

/** A drawing of no real place, because react-native-maps has no browser version. */
function MapView() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 150" preserveAspectRatio="xMidYMid slice">
      <Rect width={360} height={150} fill={colors.surfaceMuted} />
      <Rect x={232} y={8} width={76} height={44} rx={8} fill={colors.successSurface} />
      <Path
        d="M0 40L360 70M0 120L360 100M70 0L100 150M210 0L200 150M330 0L300 150"
        stroke={colors.surface}
        strokeWidth={8}
      />
      <Circle
        cx={180}
        cy={75}
        r={9}
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={3}
      />
    </Svg>
  );
}

export const browserMaps: Maps = {
  hasLocationPermission: async () =>
    (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',
  requestPosition: () =>
    new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        ({ coords: { latitude, longitude } }) => resolve({ latitude, longitude }),
        () => resolve(null),
      ),
    ),
  MapView,
};
