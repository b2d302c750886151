import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop, Text } from 'react-native-svg';

import { useTheme } from '@/design/theme';
import { fontFamilies } from '@/design/tokens';
import { getDateTicks, getValueTicks, type ChartPoint } from '@/domain/chartScale';

const HEIGHT = 116;
const PLOT = { top: 8, bottom: 92, left: 6, rightMargin: 44 };
const DATE_LABEL_WIDTH = 40;
// With more points, the dots would merge into a thick line.
const MAX_DOT_COUNT = 12;

interface LineChartProps {
  /** Read by screen readers. */
  label: string;
  /** Oldest first. */
  points: ChartPoint[];
}

/** Values on a true time axis, for a hero card. */
export function LineChart({ label, points }: LineChartProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.container}
    >
      {width > 0 && <Plot points={points} width={width} />}
    </View>
  );
}

/** Maps the extent of `domain` onto `start` to `end`. A single value maps to the middle. */
function createScale(domain: number[], start: number, end: number) {
  const lowest = Math.min(...domain);
  const span = Math.max(...domain) - lowest;
  return (value: number) => start + (end - start) * (span ? (value - lowest) / span : 0.5);
}

function Plot({ points, width }: { points: ChartPoint[]; width: number }) {
  const { colors } = useTheme();
  const gradientId = useId().replace(/\W/g, '');
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  const right = width - PLOT.rightMargin;
  const valueTicks = getValueTicks(points.map(({ value }) => value));
  const dateTicks = getDateTicks(first.date, last.date, Math.floor(right / DATE_LABEL_WIDTH));
  const scaleTime = createScale([first.date.getTime(), last.date.getTime()], PLOT.left, right);
  const getX = (date: Date) => scaleTime(date.getTime());
  const getY = createScale(valueTicks, PLOT.bottom, PLOT.top);
  const line = `M${points.map(({ date, value }) => `${getX(date)},${getY(value)}`).join('L')}`;
  const labelStyle = { fill: colors.onHeroMuted, fontFamily: fontFamilies.regular, fontSize: 11 };

  return (
    <Svg width={width} height={HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.chartLine} stopOpacity={0.4} />
          <Stop offset="1" stopColor={colors.chartLine} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {valueTicks.map((tick) => (
        <G key={tick} transform={`translate(0, ${getY(tick)})`}>
          <Line x1={0} x2={right + 8} stroke={colors.heroOverlay} />
          <Text x={right + 16} y={4} {...labelStyle}>
            {String(tick)}
          </Text>
        </G>
      ))}
      {dateTicks.map(({ date, label }) => {
        const isAtLeftEdge = getX(date) < label.length * 3.5;
        return (
          <Text
            key={label}
            x={isAtLeftEdge ? 0 : getX(date)}
            y={HEIGHT - 3}
            textAnchor={isAtLeftEdge ? 'start' : 'middle'}
            {...labelStyle}
          >
            {label}
          </Text>
        );
      })}
      <Path d={`${line}V${PLOT.bottom}H${getX(first.date)}Z`} fill={`url(#${gradientId})`} />
      <Path
        d={line}
        fill="none"
        stroke={colors.chartLine}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {points.length <= MAX_DOT_COUNT &&
        points.map(({ date, value }, index) => (
          <Circle key={index} cx={getX(date)} cy={getY(value)} r={2.5} fill={colors.chartLine} />
        ))}
      <Circle
        cx={getX(last.date)}
        cy={getY(last.value)}
        r={5}
        fill={colors.onHero}
        stroke={colors.chartLine}
        strokeWidth={3}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  container: { height: HEIGHT, overflow: 'hidden' },
});
