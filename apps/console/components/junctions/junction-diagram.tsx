// A junction from above, drawn from the real bearings of its roads, with live lamps, queues and emergency vehicles.
import type { JunctionDetail, JunctionLive } from '@traffic/contract/junctions';
import type { PriorityCall } from '@traffic/contract/priority';
import type { Lamp } from '@traffic/core/plans';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { fonts, type Palette } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { usePalette } from '@/hooks/use-theme';
import { DIAGRAM, layOutJunction, pointOn, type Arm } from '@/utils/junction-layout';
import { useJunctionStyles } from './styles/junction.styles';

const { width, height, laneWidth } = DIAGRAM;
const CAR = { width: 11, length: 14, gap: 3 };
const EMERGENCY = { width: 15, length: 24, shownFromM: 300 };
/** A fair guess at Poppins' average width, to keep a label inside the picture. */
const LETTER_WIDTH = 6.4;

export const lampColour = ({ lamp: colours }: Palette, lamp: Lamp | null | undefined): string =>
  !lamp ? colours.dark : lamp === 'red' || lamp === 'yellow' ? colours[lamp] : colours.green;

/** Beside the lane that leads in, toward its far end. */
function ArmLabel({ arm, text, colour, strong }: { arm: Arm; text: string; colour: string; strong?: boolean }) {
  const half = (text.length * LETTER_WIDTH) / 2;
  const [beside, side] = [pointOn(arm, arm.halfWidth + 4, arm.length * 0.72), pointOn(arm, 1, 0)];
  const within = (value: number, limit: number) => Math.max(-limit, Math.min(limit, value));
  return (
    <SvgText
      x={within(beside.x + side.x * (half + 2), width / 2 - half)}
      y={within(beside.y + side.y * 10, height / 2 - 8) + 4}
      textAnchor="middle"
      fontFamily={strong ? fonts.bold : fonts.regular}
      fontSize={11}
      fill={colour}
    >
      {text}
    </SvgText>
  );
}

interface DiagramProps extends Pick<JunctionDetail, 'approaches' | 'exitBearingsDeg'> {
  /** Undefined draws the lamps dark. */
  live?: JunctionLive;
  calls?: PriorityCall[];
}

export function JunctionDiagram({ approaches, exitBearingsDeg, live, calls = [] }: DiagramProps) {
  const { t } = useTranslation('junctions');
  const [palette, format, styles] = [usePalette(), useFormat(), useJunctionStyles()];
  const { arms, stopLine } = layOutJunction(
    approaches.map(({ bearingDeg }) => bearingDeg),
    exitBearingsDeg,
  );
  const turned = ({ bearingDeg }: Arm) => `rotate(${bearingDeg})`;
  const callOn = (approach: number) => calls.find((call) => call.approach === approach);

  function trafficOn(arm: Arm, approach: number) {
    const { lamp, queue } = live?.approaches[approach] ?? {};
    const call = callOn(approach);
    const [firstCar, lastCar] = [stopLine + 9, arm.length - 16];
    const room = Math.floor((lastCar - firstCar + CAR.gap) / (CAR.length + CAR.gap));
    const along = call ? Math.min(1, Math.max(0, call.distanceM) / EMERGENCY.shownFromM) : 0;
    return (
      <G key={approach} transform={`${turned(arm)} translate(${arm.halfWidth - laneWidth} 0)`}>
        <Rect x={2} y={stopLine} width={laneWidth - 4} height={6} rx={3} fill={lampColour(palette, lamp)} />
        {Array.from({ length: Math.max(0, Math.min(queue ?? 0, room)) }, (_, place) => (
          <Rect
            key={place}
            x={(laneWidth - CAR.width) / 2}
            y={firstCar + place * (CAR.length + CAR.gap)}
            width={CAR.width}
            height={CAR.length}
            rx={3}
            fill={palette.quiet}
          />
        ))}
        {call && (
          <Rect
            x={(laneWidth - EMERGENCY.width) / 2}
            y={firstCar + along * (lastCar - firstCar - EMERGENCY.length)}
            width={EMERGENCY.width}
            height={EMERGENCY.length}
            rx={5}
            fill={palette.priority}
            stroke={palette.asphalt}
            strokeWidth={2}
          />
        )}
      </G>
    );
  }

  function labelsOf(arm: Arm, approach: number) {
    const [call, queue] = [callOn(approach), live?.approaches[approach]?.queue];
    const end = pointOn(arm, arm.halfWidth - laneWidth / 2, arm.length - 8);
    return (
      <G key={approach}>
        <SvgText
          x={end.x}
          y={end.y + 3.5}
          textAnchor="middle"
          fontFamily={fonts.semibold}
          fontSize={10}
          fill={palette.quiet}
        >
          {approach + 1}
        </SvgText>
        {call ? (
          <ArmLabel
            arm={arm}
            strong
            colour={palette.priority}
            text={`${call.callSign} · ${format.distance(call.distanceM)}`}
          />
        ) : queue ? (
          <ArmLabel arm={arm} colour={palette.quiet} text={t('waiting', { count: queue })} />
        ) : null}
      </G>
    );
  }

  const roadOf = (arm: Arm, index: number) => {
    const { halfWidth, length, leadsIn, leadsOut } = arm;
    return (
      <G key={index} transform={turned(arm)}>
        <Rect x={-halfWidth} width={2 * halfWidth} height={length} rx={3} fill={palette.asphalt} />
        <G stroke={palette.quiet} opacity={0.6} fill="none">
          {leadsIn && leadsOut && <Line y1={stopLine} y2={length - 4} strokeDasharray="5 5" />}
          {leadsOut && <Path d={`M${laneWidth / 2 - halfWidth - 4} ${length - 13}l4 4l4 -4`} strokeWidth={1.5} />}
        </G>
      </G>
    );
  };
  const inbound = arms.slice(0, approaches.length);

  return (
    <View role="img" accessible aria-label={t('diagram')} style={styles.diagram}>
      <Svg width="100%" height="100%" viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
        <Circle r={Math.max(...arms.map(({ halfWidth }) => halfWidth))} fill={palette.asphalt} />
        {arms.map(roadOf)}
        {inbound.map(trafficOn)}
        {inbound.map(labelsOf)}
      </Svg>
    </View>
  );
}
