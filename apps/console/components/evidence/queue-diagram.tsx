// A time-space picture: minutes run to the right and the road runs upwards, so a queue grows as a red wedge.
import type { Evidence } from '@traffic/contract/analysis';
import { colourOfSpeed } from '@traffic/core/display';
import { MINUTE_MS } from '@traffic/core/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { Column, Row, Text } from '@/components/shared';
import { fonts, space } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-theme';

const HEIGHT = 140;
const SWATCH = 12;
const margin = { top: 4, bottom: 22, left: 48 };
/** Worse traffic is also stronger, so that hue is not the only cue. */
const opacities = { green: 0.3, amber: 0.65, red: 1 } as const;
const colours = ['green', 'amber', 'red'] as const;

export function QueueDiagram({ evidence: { cells, minutes } }: { evidence: Evidence }) {
  const { t } = useTranslation('evidence');
  const format = useFormat();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const [fromMs, toMs] = [Date.parse(minutes[0]!.minute), Date.parse(minutes.at(-1)!.minute) + MINUTE_MS];
  const [fromM, toM] = [cells[0]!.fromM, cells.at(-1)!.toM];
  const floor = HEIGHT - margin.bottom;
  const across = (atMs: number) => margin.left + ((atMs - fromMs) / (toMs - fromMs)) * (width - margin.left);
  const up = (atM: number) => floor - ((atM - fromM) / (toM - fromM)) * (floor - margin.top);
  const axis = { fontFamily: fonts.regular, fontSize: 11, fill: palette.quiet };

  const pathOf = (colour: (typeof colours)[number]) =>
    minutes
      .flatMap(({ minute, cellSpeedsKmh }) => {
        const [left, right] = [across(Date.parse(minute)), across(Date.parse(minute) + MINUTE_MS)];
        return cells
          .filter(({ freeFlowKmh }, index) => colourOfSpeed(cellSpeedsKmh[index] ?? NaN, freeFlowKmh) === colour)
          .map((cell) => `M${left} ${up(cell.fromM)}H${right}V${up(cell.toM)}H${left}Z`);
      })
      .join('');
  const span = {
    behind: format.distance(-fromM),
    ahead: format.distance(toM),
    from: format.time(fromMs),
    to: format.time(toMs),
  };

  return (
    <Column gap={space.tight}>
      <View
        role="img"
        accessible
        aria-label={t('queueSummary', span)}
        style={{ height: HEIGHT }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            <Rect
              x={margin.left}
              y={margin.top}
              width={width - margin.left}
              height={floor - margin.top}
              fill={palette.mapGround}
            />
            {colours.map((colour) => (
              <Path key={colour} d={pathOf(colour)} fill={palette.road[colour]} opacity={opacities[colour]} />
            ))}
            <Line x1={margin.left} x2={width} y1={up(0)} y2={up(0)} stroke={palette.text} strokeDasharray="4 3" />
            <SvgText {...axis} x={margin.left - 6} y={up(0) + 5} textAnchor="end">
              {format.distance(0)}
            </SvgText>
            <SvgText {...axis} x={margin.left - 6} y={floor} textAnchor="end">
              {span.behind}
            </SvgText>
            <SvgText {...axis} x={margin.left} y={HEIGHT - 4}>
              {span.from}
            </SvgText>
            <SvgText {...axis} x={width} y={HEIGHT - 4} textAnchor="end">
              {span.to}
            </SvgText>
          </Svg>
        )}
      </View>
      <Row wrap gap={space.between}>
        {colours.map((colour) => (
          <Row key={colour} gap={6}>
            <Svg width={SWATCH} height={SWATCH}>
              <Rect width={SWATCH} height={SWATCH} rx={3} fill={palette.road[colour]} opacity={opacities[colour]} />
            </Svg>
            <Text variant="secondary">{t(`colours.${colour}`)}</Text>
          </Row>
        ))}
      </Row>
      <Text variant="secondary">{t('queueHint')}</Text>
    </Column>
  );
}
