import { Platform } from 'react-native';
import { fonts, radius, space, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

const adornment = {
  position: 'absolute',
  top: 0,
  bottom: 0,
  width: TOUCH_TARGET,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

export const useFieldStyles = themedStyles((palette) => ({
  box: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: palette.fieldOutline,
    backgroundColor: palette.surface,
  },
  input: { fontFamily: fonts.regular, fontSize: 14, color: palette.text, outlineColor: palette.accent },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
  invalid: { borderColor: palette.danger },
  search: { paddingHorizontal: TOUCH_TARGET - 4, borderRadius: radius.pill },
  leading: { ...adornment, left: 0, pointerEvents: 'none' },
  trailing: { ...adornment, right: 0 },
  choice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.small },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.between,
    minHeight: 48,
    paddingVertical: space.tight,
  },
  code: {
    flex: 1,
    minWidth: 0,
    padding: space.between,
    borderRadius: radius.field,
    backgroundColor: palette.page,
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
  },
}));
