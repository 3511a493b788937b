import { desk, radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

// Lets the last card scroll clear of the dock and the home bar.
const END_CLEARANCE = 104;

export const usePageStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  page: { flex: 1, backgroundColor: palette.header },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.between,
    paddingHorizontal: 24,
    paddingTop: space.gutter,
    paddingBottom: space.between,
  },
  longTitle: { fontSize: 22, lineHeight: 30 },
  surface: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.surface,
  },
  surfaceOnDesk: { borderTopRightRadius: 0 },
  detail: { flex: 1, backgroundColor: palette.page },
  detailHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.between,
    paddingHorizontal: space.gutter,
    paddingTop: space.card,
    paddingBottom: space.tight,
  },
  scrollContent: { paddingTop: space.card, paddingBottom: END_CLEARANCE },
  reading: { width: '100%', maxWidth: desk.readingWidth, paddingHorizontal: space.gutter },
  readingWidth: { width: '100%', maxWidth: desk.readingWidth },
  stack: { gap: space.between },
  listContent: { paddingTop: space.card, paddingBottom: END_CLEARANCE },
  listItem: { paddingBottom: space.between },
  state: { alignItems: 'center', gap: space.small, paddingVertical: 36, paddingHorizontal: 32 },
}));
