import { radius, space, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export const useCorridorStyles = themedStyles((palette) => ({
  diagram: { width: '100%', maxWidth: 520, alignSelf: 'center' },
  member: {
    paddingVertical: space.tight,
    paddingRight: space.tight,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  handle: { width: 36, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  stop: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
}));
