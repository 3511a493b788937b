// A junction at the Micro level: on each approach, its lamp and the vehicles waiting at it.
import { junctionChannel, junctionEndpoints, type JunctionSummary } from '@traffic/contract/junctions';
import { View } from 'react-native';
import Svg, { Circle, G, Rect, Text as SvgText } from 'react-native-svg';
import { Icon } from '@/components/shared';
import { fonts } from '@/constants/theme';
import { useLive, useLivePollMs } from '@/hooks/use-live';
import { useRead } from '@/hooks/use-read';
import { usePalette } from '@/hooks/use-theme';
import { useOffline } from '@/stores/connection';
import { stateLooks } from '@/utils/junction-look';

const HALF = 52;
const LAMP_AT = 22;
const QUEUE_AT = 39;

const lampColours = { protected: 'green', permissive: 'green', yellow: 'yellow', red: 'red' } as const;

export function LiveApproaches({ junction: { id, state } }: { junction: JunctionSummary }) {
  const palette = usePalette();
  const offline = useOffline();
  const polled = useRead(junctionEndpoints.live, { params: { id } }, { everyMs: useLivePollMs(), transient: true });
  const approaches = (useLive(junctionChannel, id) ?? polled.data)?.approaches ?? [];
  const { icon, tone } = stateLooks[state];

  return (
    <View style={{ alignItems: 'center', justifyContent: 'center' }}>
      <Svg width={2 * HALF} height={2 * HALF} viewBox={`${-HALF} ${-HALF} ${2 * HALF} ${2 * HALF}`}>
        <Circle r={14} fill={palette.surface} stroke={palette[tone]} strokeWidth={2} />
        {approaches.map(({ bearingDeg, lamp, queue }, index) => (
          // Traffic drives towards the centre, so an approach lies opposite to its bearing.
          <G key={index} transform={`rotate(${bearingDeg})`}>
            <Rect
              x={-10}
              y={LAMP_AT - 4}
              width={20}
              height={8}
              rx={4}
              stroke={palette.surface}
              strokeWidth={2}
              fill={palette.lamp[lamp && !offline ? lampColours[lamp] : 'dark']}
            />
            {!offline && Boolean(queue) && (
              <G transform={`translate(0 ${QUEUE_AT}) rotate(${-bearingDeg})`}>
                <Circle r={10} fill={palette.surface} stroke={palette.fieldOutline} />
                <SvgText y={4} textAnchor="middle" fontFamily={fonts.bold} fontSize={11} fill={palette.text}>
                  {String(Math.round(queue!))}
                </SvgText>
              </G>
            )}
          </G>
        ))}
      </Svg>
      <View style={{ position: 'absolute' }}>
        <Icon name={icon} size={15} tone={tone} />
      </View>
    </View>
  );
}
