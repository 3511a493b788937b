import { radius } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export const useMapStyles = themedStyles((palette) => ({
  inset: { overflow: 'hidden', borderRadius: radius.card, borderWidth: 1, borderColor: palette.outline },
}));
