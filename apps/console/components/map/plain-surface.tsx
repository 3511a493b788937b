// The roads on a plain background, drawn in SVG: for a phone without map tiles, and a browser without WebGL.
import type { LonLat } from '@traffic/core/graph';
import { boundsOfView, metresPerPixel, pixelOf, positionAt, runsWithin, shiftedRight } from '@traffic/core/map';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { fonts } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import { placeRoadNames } from '@/utils/road-names';
import { MapPin } from './map-pin';
import {
  FULL_GREY_FROM_ZOOM,
  groupedByKind,
  OVERLAY_LINE_WIDTH,
  strokeOf,
  UNDERLINE,
  type RoadKind,
} from './road-style';
import { useMapStyles } from './styles/map.styles';
import { MAX_ZOOM, MIN_ZOOM, type SurfaceProps } from './surface-props';

const AT_REST = { x: 0, y: 0, scale: 1 };

/** A drag or pinch moves the finished drawing, which is drawn again when the fingers lift. */
function useMapGestures({ view, size, onViewChange, onTap }: SurfaceProps) {
  const shift = useSharedValue(AT_REST);
  useLayoutEffect(() => shift.set(AT_REST), [shift, view]);

  function settle() {
    const { x, y, scale } = shift.get();
    const centre = positionAt(size.width / 2 - x / scale, size.height / 2 - y / scale, view, size);
    onViewChange({ centre, zoom: Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, view.zoom + Math.log2(scale))) });
  }

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ changeX, changeY }) =>
      shift.set({ ...shift.get(), x: shift.get().x + changeX, y: shift.get().y + changeY }),
    )
    .onEnd(settle);
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => shift.set({ ...shift.get(), scale: shift.get().scale * scaleChange }))
    .onEnd(settle);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x, y }, completed) => completed && onTap(positionAt(x, y, view, size)));

  const moved = useAnimatedStyle(() => {
    const { x, y, scale } = shift.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return { gesture: Gesture.Race(Gesture.Simultaneous(drag, pinch), tap), moved };
}

export function PlainSurface(props: SurfaceProps) {
  const { label, size, destination, view, streets, runs, underlines, lines, markers } = props;
  const palette = usePalette();
  const styles = useMapStyles();
  const { gesture, moved } = useMapGestures(props);
  const travel = useEffectEvent(() => props.onViewChange(destination));
  useEffect(() => travel(), [destination]);

  const inView = runsWithin([...streets, ...runs], boundsOfView(view, size));
  const pathOf = (points: LonLat[]) =>
    `M${points
      .map((point) =>
        pixelOf(point, view, size)
          .map((value) => value.toFixed(1))
          .join(' '),
      )
      .join('L')}`;
  const colorOf = ({ colour, main }: RoadKind) =>
    colour === 'grey' && view.zoom < FULL_GREY_FROM_ZOOM[main ? 'main' : 'street'] - 1
      ? palette.mapStreet
      : palette.road[colour];
  const round = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

  return (
    <View style={styles.surface}>
      <GestureDetector gesture={gesture}>
        <View role="img" accessible aria-label={label} collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={moved}>
            <Svg {...size}>
              {underlines.map(({ points, tone }, index) => (
                <Path
                  key={index}
                  {...round}
                  d={pathOf(points)}
                  stroke={palette[tone]}
                  strokeWidth={UNDERLINE.width}
                  opacity={UNDERLINE.opacity}
                />
              ))}
              {groupedByKind(inView).map(({ kind, runs: alike }) => {
                const { width, offset } = strokeOf(kind, view.zoom);
                const path = alike
                  .map(({ points }) => pathOf(shiftedRight(points, offset * metresPerPixel(view))))
                  .join('');
                return (
                  <Path
                    key={Object.values(kind).join()}
                    {...round}
                    d={path}
                    stroke={colorOf(kind)}
                    strokeWidth={width}
                  />
                );
              })}
              {lines.map(({ points, tone, dashed }, index) => (
                <Path
                  key={index}
                  {...round}
                  d={pathOf(points)}
                  stroke={palette[tone]}
                  strokeWidth={OVERLAY_LINE_WIDTH}
                  strokeDasharray={dashed ? '4 8' : undefined}
                />
              ))}
              {placeRoadNames(inView, view, size).map(({ name, x, y, angleDeg }) => (
                <SvgText
                  key={name}
                  transform={`translate(${x} ${y}) rotate(${angleDeg})`}
                  y={-9}
                  textAnchor="middle"
                  fontFamily={fonts.regular}
                  fontSize={11}
                  fill={palette.text}
                >
                  {name}
                </SvgText>
              ))}
            </Svg>
          </Animated.View>
        </View>
      </GestureDetector>
      <Animated.View pointerEvents="box-none" style={[StyleSheet.absoluteFill, moved]}>
        {markers.map((marker) => {
          const [left, top] = pixelOf(marker.position, view, size);
          return (
            <View key={marker.id} style={[styles.pinAnchor, { left, top }]}>
              <MapPin marker={marker} />
            </View>
          );
        })}
      </Animated.View>
    </View>
  );
}
