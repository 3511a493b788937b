import { radius, space, TOUCH_TARGET, withOpacity } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

const centredRow = { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' } as const;

export const useControlStyles = themedStyles((palette) => ({
  button: {
    ...centredRow,
    gap: 6,
    minHeight: 48,
    paddingHorizontal: space.card,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  // The target keeps its full height while the text sits in a line of ordinary height.
  link: {
    ...centredRow,
    justifyContent: 'flex-start',
    gap: 6,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    marginVertical: -10,
  },
  grow: { flex: 1, paddingHorizontal: space.small },
  round: {
    ...centredRow,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  roundOnHeader: { borderWidth: 0, backgroundColor: withOpacity(palette.onHeader, 0.13) },

  chips: { flexDirection: 'row', columnGap: space.small },
  wrapping: { flexWrap: 'wrap' },
  chipScroller: { flexGrow: 0, marginVertical: -5 },
  chipTarget: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    ...centredRow,
    gap: space.tight,
    minHeight: 34,
    paddingHorizontal: space.between,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  chosen: { backgroundColor: palette.accent, borderColor: palette.accent },

  segmented: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  segment: {
    ...centredRow,
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 36,
    paddingHorizontal: space.between,
    borderRadius: radius.pill,
  },

  toggle: { flexDirection: 'row', alignItems: 'center', gap: space.between, minHeight: TOUCH_TARGET },
  track: { width: 48, padding: 3, borderRadius: radius.pill, borderWidth: 1.5, borderColor: palette.quiet },
  trackOn: { alignItems: 'flex-end', borderColor: palette.accent, backgroundColor: palette.accent },
  knob: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: palette.quiet },
  knobOn: { backgroundColor: palette.onTone },
}));
