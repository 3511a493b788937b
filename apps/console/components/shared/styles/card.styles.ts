import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export const useCardStyles = themedStyles((palette) => ({
  card: {
    gap: 10,
    padding: space.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  emphasised: { borderWidth: 2, padding: space.card - 1, borderColor: palette.accent },
  heading: { minHeight: 18 },
  divider: { height: 1, backgroundColor: palette.outline },
  disc: { width: 40, height: 40, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  badge: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: radius.pill, borderWidth: 1 },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.small,
    paddingHorizontal: space.between,
    paddingVertical: 10,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  noticeText: { flex: 1 },
}));
