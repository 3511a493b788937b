import { radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export const useSignInStyles = themedStyles((palette) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: palette.scene.sky },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.card,
    padding: space.gutter,
    paddingTop: 64,
    paddingBottom: 120,
  },
  card: {
    width: '100%',
    maxWidth: 400,
    gap: 14,
    padding: 24,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
    boxShadow: `0 12px 36px ${palette.shadow}`,
  },
  alternative: { alignItems: 'center' },
  language: { width: 200 },
}));
