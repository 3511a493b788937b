import { radius } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

const centred = { alignItems: 'center', justifyContent: 'center' } as const;
const CAPTION_HEIGHT = 20;

export const usePinStyles = themedStyles((palette) => ({
  pin: { ...centred, pointerEvents: 'box-none' },
  // As much room above as the caption takes below keeps the pin itself on its position.
  captioned: { paddingTop: CAPTION_HEIGHT },
  target: { ...centred, minWidth: 24, minHeight: 24, borderRadius: radius.pill, pointerEvents: 'auto' },
  untouchable: { pointerEvents: 'none' },
  ring: { width: 12, height: 12, borderRadius: radius.pill, borderWidth: 2, backgroundColor: palette.surface },
  dot: { width: 6, height: 6, borderWidth: 1.5 },
  disc: {
    ...centred,
    minWidth: 26,
    height: 26,
    paddingHorizontal: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.surface,
  },
  largeDisc: { minWidth: 34, height: 34, borderWidth: 2.5 },
  halo: { padding: 8, borderRadius: radius.pill },
  caption: {
    ...centred,
    height: CAPTION_HEIGHT,
    maxWidth: 200,
    paddingHorizontal: 8,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
    pointerEvents: 'none',
  },
}));
