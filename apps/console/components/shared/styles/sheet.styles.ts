import { StyleSheet } from 'react-native';
import { radius, space, tinted } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export const SLIDE_HEIGHT = 60;

export const useSheetStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  stage: { flex: 1, justifyContent: 'flex-end' },
  stageOnDesk: { justifyContent: 'center', alignItems: 'center' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: palette.backdrop },
  panel: {
    flexShrink: 1,
    gap: space.between,
    paddingTop: space.between,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  dialog: {
    width: 480,
    marginBottom: space.gutter,
    paddingTop: 24,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  wideDialog: { width: 920 },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: radius.pill, backgroundColor: palette.outline },
  title: { flexShrink: 0, paddingHorizontal: space.gutter },
  content: { gap: space.between, paddingHorizontal: space.gutter, paddingVertical: 2 },
  actions: { gap: 10, paddingHorizontal: space.gutter },

  slideTrack: {
    ...tinted(palette.accent),
    height: SLIDE_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: SLIDE_HEIGHT,
    borderRadius: radius.pill,
  },
  slideDisabled: { opacity: 0.45 },
  slideHandle: { position: 'absolute', left: 0, width: SLIDE_HEIGHT, height: SLIDE_HEIGHT, padding: 5 },
  slideThumb: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.accent,
  },
}));
