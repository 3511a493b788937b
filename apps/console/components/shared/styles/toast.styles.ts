import { radius, space, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export const useToastStyles = themedStyles((palette) => ({
  layer: {
    position: 'absolute',
    left: space.card,
    right: space.card,
    alignItems: 'center',
    pointerEvents: 'box-none',
    // Android would otherwise draw the native screens over it.
    elevation: 100,
  },
  stack: { width: '100%', maxWidth: 430, gap: space.small },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.between,
    padding: space.tight,
    paddingLeft: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.fieldOutline,
    backgroundColor: palette.surface,
  },
  content: { paddingVertical: 10 },
  dismiss: {
    alignSelf: 'flex-start',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
