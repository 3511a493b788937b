import { StyleSheet } from 'react-native';
import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

const PIN_ROOM = 240;

export const useMapStyles = themedStyles((palette) => {
  const card = {
    borderRadius: radius.dock,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  };
  const passThrough = { pointerEvents: 'box-none' } as const;
  return {
    map: { flex: 1, overflow: 'hidden', backgroundColor: palette.mapGround },
    surface: StyleSheet.absoluteFill,
    pinAnchor: {
      ...passThrough,
      position: 'absolute',
      width: PIN_ROOM,
      height: PIN_ROOM,
      margin: -PIN_ROOM / 2,
      alignItems: 'center',
      justifyContent: 'center',
    },
    inset: { overflow: 'hidden', borderRadius: radius.card, borderWidth: 1, borderColor: palette.outline },
    bearings: {
      position: 'absolute',
      top: space.between,
      left: space.between,
      right: space.between,
      pointerEvents: 'none',
    },
    corner: { position: 'absolute', right: space.between, bottom: space.gutter },
    credit: {
      position: 'absolute',
      bottom: 0,
      paddingLeft: space.small,
      paddingRight: space.between,
      borderTopLeftRadius: space.small,
      backgroundColor: palette.surface,
    },
    creditText: { fontSize: 10, lineHeight: 16 },

    controls: {
      ...StyleSheet.absoluteFill,
      ...passThrough,
      justifyContent: 'space-between',
      padding: space.card,
      paddingBottom: space.gutter,
    },
    group: { ...passThrough, gap: space.small },
    bar: { ...passThrough, flexDirection: 'row', alignItems: 'flex-start', gap: space.small },
    barEnd: {
      ...passThrough,
      flexDirection: 'row',
      alignItems: 'flex-end',
      justifyContent: 'space-between',
      gap: space.small,
    },
    levels: { flex: 1, maxWidth: 306 },
    search: { flex: 1, maxWidth: 420, gap: space.small },
    results: { ...card, maxHeight: 340 },
    resultList: { gap: 10, padding: space.between },
    dock: { width: '100%', maxWidth: 420, alignSelf: 'center' },
    dockOnTop: { position: 'absolute', top: space.card, right: space.card, width: 310 },
    notice: { alignSelf: 'flex-start', maxWidth: 420, borderRadius: radius.field, backgroundColor: palette.surface },
    tag: { borderRadius: radius.pill, backgroundColor: palette.surface },
    prompt: { ...card, alignSelf: 'center', maxWidth: 360 },
    promptActions: { alignSelf: 'stretch', gap: space.small, paddingTop: space.small },

    timeCard: {
      ...card,
      width: '100%',
      maxWidth: 420,
      alignSelf: 'center',
      paddingHorizontal: space.small,
      paddingTop: space.tight,
      paddingBottom: space.between,
    },
    slider: { height: 32, marginHorizontal: 10 },
    stops: { flexDirection: 'row', justifyContent: 'space-between' },
    stop: { width: 52, height: 28, alignItems: 'center', justifyContent: 'center' },
    legend: { paddingHorizontal: 10, paddingTop: 2 },
    swatch: { width: 16, borderRadius: radius.pill },
  };
});
