// Time runs to the right and the corridor runs down. Each junction is a bar of red and green, and each band is the
// traffic that leaves on one green, at the speed now measured.
import type { CorridorDetail } from '@traffic/contract/corridors';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Polygon, Rect, Text as SvgText } from 'react-native-svg';
import { fonts, withOpacity } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import { useCorridorStyles } from './styles/corridor.styles';

const WIDTH = 320;
const CYCLES_SHOWN = 3;
const BAR_HEIGHT = 6;
const margin = { top: 8, bottom: 26, left: 22 };

export function TimeSpaceDiagram({
  corridor,
  direction,
}: {
  corridor: CorridorDetail;
  direction: CorridorDetail['favoured'];
}) {
  const { t } = useTranslation(['corridors', 'common']);
  const [palette, styles] = [usePalette(), useCorridorStyles()];
  const { stops, cycleSec, lengthM } = corridor;
  const height = Math.max(170, 30 * stops.length);
  const across = (seconds: number) => margin.left + (seconds / (CYCLES_SHOWN * cycleSec)) * (WIDTH - margin.left);
  const down = (distanceM: number) => margin.top + (distanceM / lengthM) * (height - margin.top - margin.bottom);
  const axis = { fontFamily: fonts.regular, fontSize: 11, fill: palette.quiet };

  const rows = (direction === 'outbound' ? stops : [...stops].reverse()).map((stop) => ({
    id: stop.id,
    y: down(stop.distanceM),
    arrivesSec: stop[`${direction}Sec`] ?? 0,
    greens: stop[`${direction}Greens`],
  }));
  /** Each green of each cycle in view, from early enough that its band reaches into view. */
  const repeated = (greens: (typeof rows)[number]['greens'], leadSec = 0) => {
    const before = 2 + Math.floor(leadSec / cycleSec);
    return Array.from({ length: before + CYCLES_SHOWN }, (_, cycle) => (cycle - before) * cycleSec).flatMap(
      (cycleStartSec) =>
        greens.map(
          ({ startSec, durationSec }) => [cycleStartSec + startSec, cycleStartSec + startSec + durationSec] as const,
        ),
    );
  };

  return (
    <View
      role="img"
      accessible
      aria-label={t('diagram.label')}
      style={[styles.diagram, { aspectRatio: WIDTH / height }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${height}`}>
        <Defs>
          <ClipPath id="time-space-plot">
            <Rect x={margin.left} width={WIDTH - margin.left} height={height} />
          </ClipPath>
        </Defs>
        <G clipPath="url(#time-space-plot)">
          {rows.slice(1).flatMap((to, link) => {
            const from = rows[link]!;
            const driveSec = to.arrivesSec - from.arrivesSec;
            return repeated(from.greens, driveSec).map(([startSec, endSec]) => (
              <Polygon
                key={`${from.id} ${startSec}`}
                points={`${across(startSec)},${from.y} ${across(endSec)},${from.y} ${across(endSec + driveSec)},${to.y} ${across(startSec + driveSec)},${to.y}`}
                fill={withOpacity(palette.lamp.green, 0.2)}
              />
            ));
          })}
          {rows.map(({ id, y, greens }) => (
            <G key={id}>
              <Rect
                y={y - 1}
                width={WIDTH}
                height={2}
                fill={greens.length > 0 ? palette.lamp.red : palette.lamp.dark}
              />
              {repeated(greens).map(([startSec, endSec]) => (
                <Rect
                  key={startSec}
                  x={across(startSec)}
                  y={y - BAR_HEIGHT / 2}
                  width={across(endSec) - across(startSec)}
                  height={BAR_HEIGHT}
                  fill={palette.lamp.green}
                />
              ))}
            </G>
          ))}
        </G>
        {stops.map(({ id, distanceM }, index) => (
          <SvgText
            key={id}
            {...axis}
            fontFamily={fonts.semibold}
            x={margin.left - 7}
            y={down(distanceM) + 4}
            textAnchor="end"
          >
            {index + 1}
          </SvgText>
        ))}
        {Array.from({ length: CYCLES_SHOWN + 1 }, (_, cycle) => (
          <SvgText
            key={cycle}
            {...axis}
            x={across(cycle * cycleSec)}
            y={height - 4}
            textAnchor={cycle === 0 ? 'start' : cycle === CYCLES_SHOWN ? 'end' : 'middle'}
          >
            {t('common:units.seconds', { value: cycle * cycleSec })}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}
