import { space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export const useTimelineStyles = themedStyles((palette) => ({
  // Poppins has no fixed-width digits, so the times get a column of their own.
  time: { minWidth: 42, flexShrink: 0 },
  quote: { borderLeftWidth: 2, borderColor: palette.outline, paddingLeft: space.small },
}));
