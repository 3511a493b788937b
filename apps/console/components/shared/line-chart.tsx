import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { fonts, space, withOpacity, type Tone } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import { roundCeiling, stretchesOf, type ChartPoint } from '@/utils/chart-scale';
import { Column, Row } from './layout';
import { Text } from './text';

export interface ChartSeries {
  /** Shown in the legend when there is more than one series. */
  label: string;
  points: ChartPoint[];
  tone: Tone;
  dashed?: boolean;
  /** Shade the area under the line. */
  filled?: boolean;
}

interface LineChartProps {
  /** What the chart shows, in a sentence, for screen readers. */
  label: string;
  series: ChartSeries[];
  formatX(x: number): string;
  formatY?(y: number): string;
  /** Default to the extent of the points. The vertical axis always starts at zero. */
  xRange?: [number, number];
  yMax?: number;
  /** A vertical line, such as "now" or the onset. What lies after it is shaded if asked. */
  mark?: { x: number; label: string; shadeAfter?: boolean };
  height?: number;
}

const margin = { top: 8, right: 4, bottom: 22, left: 34 };
const AXIS_LETTER_WIDTH = 6.5;

export function LineChart({
  label,
  series,
  formatX,
  formatY = String,
  xRange,
  yMax,
  mark,
  height = 140,
}: LineChartProps) {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const points = series.flatMap((one) => one.points);
  const [from, to] = xRange ?? [Math.min(...points.map(({ x }) => x)), Math.max(...points.map(({ x }) => x))];
  const top = yMax ?? roundCeiling(Math.max(0, ...points.map(({ y }) => y ?? 0)));
  const right = width - margin.right;
  const floor = height - margin.bottom;
  const across = (x: number) => margin.left + ((x - from) / (to - from || 1)) * (right - margin.left);
  const up = (y: number) => floor - (Math.min(y, top) / top) * (floor - margin.top);
  const axis = { fontFamily: fonts.regular, fontSize: 11, fill: palette.quiet };
  const markFitsAxis = mark && across(mark.x) > margin.left + 60 && across(mark.x) < right - 60;

  /** Under its line, or as near as the labels at the ends allow. */
  function markLabelX({ x, label: text }: { x: number; label: string }) {
    const room = (formatX(to).length + text.length / 2) * AXIS_LETTER_WIDTH;
    return Math.min(Math.max(across(x), margin.left + room), right - room);
  }

  function draw({ label: name, points: line, tone, dashed, filled }: ChartSeries) {
    return stretchesOf(line).map((stretch) => {
      const [first, last] = [stretch[0]!, stretch.at(-1)!];
      const key = `${name} ${first.x}`;
      if (first === last) return <Circle key={key} cx={across(first.x)} cy={up(first.y)} r={2} fill={palette[tone]} />;
      const path = `M${stretch.map(({ x, y }) => `${across(x).toFixed(1)} ${up(y).toFixed(1)}`).join('L')}`;
      return (
        <G key={key}>
          {filled && <Path d={`${path}V${floor}H${across(first.x)}Z`} fill={withOpacity(palette[tone], 0.13)} />}
          <Path
            d={path}
            fill="none"
            stroke={palette[tone]}
            strokeWidth={dashed ? 1.5 : 2}
            strokeLinejoin="round"
            strokeDasharray={dashed ? '5 4' : undefined}
          />
        </G>
      );
    });
  }

  return (
    <Column gap={space.tight}>
      <View
        role="img"
        accessible
        aria-label={label}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && Number.isFinite(from) && (
          <Svg width={width} height={height}>
            {mark?.shadeAfter && (
              <Rect
                x={across(mark.x)}
                y={margin.top}
                width={Math.max(0, right - across(mark.x))}
                height={floor - margin.top}
                fill={withOpacity(palette.quiet, 0.08)}
              />
            )}
            {[0, top / 2, top].map((y) => (
              <G key={y}>
                <Line x1={margin.left} x2={right} y1={up(y)} y2={up(y)} stroke={withOpacity(palette.quiet, 0.2)} />
                <SvgText {...axis} x={margin.left - 6} y={up(y) + 4} textAnchor="end">
                  {formatY(y)}
                </SvgText>
              </G>
            ))}
            <SvgText {...axis} x={margin.left} y={height - 4}>
              {formatX(from)}
            </SvgText>
            <SvgText {...axis} x={right} y={height - 4} textAnchor="end">
              {formatX(to)}
            </SvgText>
            {mark && <Line x1={across(mark.x)} x2={across(mark.x)} y1={margin.top} y2={floor} stroke={palette.quiet} />}
            {markFitsAxis && (
              <SvgText {...axis} fontFamily={fonts.semibold} x={markLabelX(mark)} y={height - 4} textAnchor="middle">
                {mark.label}
              </SvgText>
            )}
            {series.map(draw)}
          </Svg>
        )}
      </View>
      {series.length > 1 && (
        <Row wrap gap={space.between}>
          {series.map(({ label: name, tone, dashed }) => (
            <Row key={name} gap={6}>
              <Svg width={16} height={4}>
                <Line
                  x2={16}
                  y1={2}
                  y2={2}
                  stroke={palette[tone]}
                  strokeWidth={2}
                  strokeDasharray={dashed ? '4 2' : undefined}
                />
              </Svg>
              <Text variant="secondary">{name}</Text>
            </Row>
          ))}
        </Row>
      )}
    </Column>
  );
}
