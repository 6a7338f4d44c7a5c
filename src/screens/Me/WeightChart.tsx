import { memo, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Flex';
import { addCalendarDays } from '../../domain/dates';
import type { DateKey } from '../../domain/dates';
import type { WeightEntry } from '../../domain/userData';
import { CHART_DAY_COUNT } from '../../domain/weightTrend';
import type { WeightTrend } from '../../domain/weightTrend';
import { useFormatter } from '../../hooks/useFormatter';
import { useColors } from '../../hooks/useTheme';
import { fitWeightAxis, getDateFraction, getWeightFraction } from './chartScale';

const CHART_HEIGHT = 136;
// Keeps the dots inside the drawing, and lines the grid up with the centres of the axis labels.
const INSET = 8;
// More dots would hide the line, so only the latest one is then drawn.
const MAX_DOT_COUNT = 16;
const LABEL_DAY_OFFSETS = [1 - CHART_DAY_COUNT, -CHART_DAY_COUNT / 2, 0];

interface WeightChartProps {
  /** Sorted by date, and not empty. */
  entries: WeightEntry[];
  trend: WeightTrend | null;
  today: DateKey;
  label: string;
}

export const WeightChart = memo(function WeightChart({
  entries,
  trend,
  today,
  label,
}: WeightChartProps): ReactElement {
  const colors = useColors();
  const { formatDecimal, formatDayMonth } = useFormatter();
  const [width, setWidth] = useState(0);

  const trendEnds = trend ? [trend.start, trend.end] : [];
  const axis = fitWeightAxis([...entries, ...trendEnds]);
  const axisWeights = [axis.maxKg, axis.middleKg, axis.minKg];
  const getY = (kg: number): number =>
    INSET + getWeightFraction(kg, axis) * (CHART_HEIGHT - 2 * INSET);
  const getPoint = ({ date, kg }: WeightEntry): [x: number, y: number] => [
    INSET + getDateFraction(date, today) * (width - 2 * INSET),
    getY(kg),
  ];
  const points = entries.map(getPoint);
  const dots = points.length > MAX_DOT_COUNT ? points.slice(-1) : points;
  const baseline = points.map(([x]) => [x, getY(axis.minKg)]).reverse();

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <Column style={styles.weightLabels}>
        {axisWeights.map(kg => (
          <AppText key={kg} variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
            {formatDecimal(kg)}
          </AppText>
        ))}
      </Column>
      <Column fill onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        <Svg width="100%" height={CHART_HEIGHT}>
          {axisWeights.map(kg => (
            <Line key={kg} x1={0} x2={width} y1={getY(kg)} y2={getY(kg)} stroke={colors.border} />
          ))}
          <Polygon
            points={[...points, ...baseline].join(' ')}
            fill={colors.accent}
            fillOpacity={0.14}
          />
          <Polyline
            points={points.join(' ')}
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeLinejoin="round"
          />

          {dots.map(([x, y], index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={3}
              fill={colors.surface}
              stroke={colors.accent}
              strokeWidth={1.5}
            />
          ))}

          {trend && (
            <Polyline
              points={trendEnds.map(getPoint).join(' ')}
              stroke={colors.text}
              strokeWidth={2}
              strokeDasharray="4 3"
            />
          )}
        </Svg>
        <Row spread>
          {LABEL_DAY_OFFSETS.map(dayOffset => (
            <AppText
              key={dayOffset}
              variant="caption"
              color="textMuted"
              maxFontSizeMultiplier={1.2}
            >
              {formatDayMonth(addCalendarDays(today, dayOffset))}
            </AppText>
          ))}
        </Row>
      </Column>
    </View>
  );
});

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: INSET },
  weightLabels: { height: CHART_HEIGHT, justifyContent: 'space-between' },
});
