// The backdrop of Sign-in: a waterfront city with a bridge and a signal, by day or by night.
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { usePalette } from '@/hooks/use-theme';

const WIDTH = 1600;
const HEIGHT = 900;
const STREET = 800;

const blocks = [
  [0, 90, 150],
  [96, 70, 230],
  [172, 110, 120],
  [290, 80, 280],
  [376, 96, 180],
  [480, 70, 110],
  [560, 84, 170],
  [650, 64, 120],
  [722, 90, 150],
  [820, 70, 104],
  [896, 96, 180],
  [1000, 70, 130],
  [1076, 84, 240],
  [1166, 110, 140],
  [1284, 76, 300],
  [1366, 100, 190],
  [1472, 128, 130],
] as const;

const hills = 'M0 640Q180 560 380 620T800 600T1240 590T1600 620V900H0Z';
const mosque =
  'M150 640V560h30a70 62 0 0 1 140 0h30v80ZM118 640V450l7-46 7 46v190ZM368 640V450l7-46 7 46v190ZM248 500v-24h4v24Z';
const bridgeCables =
  'M940 600Q1060 580 1130 430Q1290 650 1450 430Q1510 570 1600 590M1130 420V640M1450 420V640M900 596H1600';

function windowsOf([x, width, height]: (typeof blocks)[number]): string {
  let path = '';
  for (let row = 0; 18 + row * 26 < height - 30; row++) {
    for (let column = 0; 14 + column * 20 < width - 18; column++) {
      const lit = (x + row * 7 + column * 11 + row * column) % 5 < 2;
      if (lit) path += `M${x + 14 + column * 20} ${STREET - height + 18 + row * 26}h9v12h-9Z`;
    }
  }
  return path;
}

export function CityScene() {
  const { scene, lamp, road, onHeaderQuiet } = usePalette();
  const { width, height } = useWindowDimensions();
  const cars = [
    [210, road.amber],
    [520, onHeaderQuiet],
    [690, road.red],
    [1040, onHeaderQuiet],
    [1330, road.green],
  ] as const;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={width} height={height} viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="xMidYMax slice">
        <Rect width={WIDTH} height={HEIGHT} fill={scene.sky} />
        <Circle cx={width > height ? 1240 : 930} cy={110} r={76} fill={scene.glow} opacity={0.2} />
        <Circle cx={width > height ? 1240 : 930} cy={110} r={46} fill={scene.glow} />
        <Path d={hills} fill={scene.far} />
        <Path d={mosque} fill={scene.far} />
        <Path d={bridgeCables} fill="none" stroke={scene.far} strokeWidth={7} />
        {blocks.map((block) => (
          <G key={block[0]}>
            <Rect x={block[0]} y={STREET - block[2]} width={block[1]} height={block[2] + 6} rx={5} fill={scene.near} />
            <Path d={windowsOf(block)} fill={scene.window} opacity={0.85} />
          </G>
        ))}
        <Rect y={STREET} width={WIDTH} height={HEIGHT - STREET} fill={scene.road} />
        <Line
          x2={WIDTH}
          y1={858}
          y2={858}
          stroke={onHeaderQuiet}
          strokeWidth={3}
          strokeDasharray="34 30"
          opacity={0.5}
        />
        {cars.map(([x, color]) => (
          <G key={x} x={x} y={812}>
            <Path d="M0 26v-8q0-5 7-6l9-1 9-10h26l12 10 11 2q5 1 5 6v7Z" fill={color} />
            <Path d="M22 11l6-7h21l8 7Z" fill={scene.road} opacity={0.6} />
            <Circle cx={18} cy={27} r={6} fill={scene.near} />
            <Circle cx={61} cy={27} r={6} fill={scene.near} />
          </G>
        ))}
        <G x={950} y={712}>
          <Rect x={11} y={60} width={5} height={34} fill={scene.road} />
          <Rect width={27} height={66} rx={10} fill={scene.road} />
          <Circle cx={13.5} cy={14} r={7} fill={lamp.red} opacity={0.3} />
          <Circle cx={13.5} cy={33} r={7} fill={lamp.yellow} opacity={0.3} />
          <Circle cx={13.5} cy={52} r={7} fill={lamp.green} />
        </G>
      </Svg>
    </View>
  );
}
