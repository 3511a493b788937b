import { radius } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export const useAnalyticsStyles = themedStyles((palette) => ({
  map: { height: 220, borderRadius: radius.card, borderWidth: 1, borderColor: palette.outline, overflow: 'hidden' },
  /** Side by side where there is room, and stacked on a phone. */
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
}));
