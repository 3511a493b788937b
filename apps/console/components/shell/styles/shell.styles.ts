import { Platform, StyleSheet } from 'react-native';
import { desk, radius, space, withOpacity } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export const useShellStyles = themedStyles((palette) => ({
  root: { flex: 1, backgroundColor: palette.page },
  fill: { flex: 1 },
  // Not `display: none`: a list that measures no height renders every one of its rows.
  setAside: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'none' },
  // A browser then skips its layout, paint and focus, and keeps its scroll position. Elsewhere it is simply behind.
  covered: { zIndex: -1, ...(Platform.OS === 'web' && { contentVisibility: 'hidden' }) },
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: space.card,
    paddingBottom: 6,
    backgroundColor: palette.caution,
  },

  tabBar: { flexDirection: 'row', borderTopWidth: 1, borderColor: palette.outline, backgroundColor: palette.surface },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: space.small },
  tabLabel: { letterSpacing: 0 },
  rail: { width: desk.railWidth, backgroundColor: palette.header },
  railTab: { alignItems: 'center', gap: 2, paddingVertical: space.between },
  railTabSelected: { backgroundColor: withOpacity(palette.onHeader, 0.13) },
  count: {
    position: 'absolute',
    top: 5,
    left: '52%',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radius.pill,
    backgroundColor: palette.danger,
  },

  desk: { flex: 1, flexDirection: 'row' },
  panes: { flex: 1, flexDirection: 'row' },
  pagePane: { width: '100%', flexShrink: 1, backgroundColor: palette.page },
  listPane: { width: desk.listWidth },
  mapPane: { ...StyleSheet.absoluteFill, borderLeftWidth: 1, borderColor: palette.outline },
  mapBesideList: { left: desk.listWidth },
  detailPane: { width: desk.detailWidth, marginLeft: 'auto', borderLeftWidth: 1, borderColor: palette.outline },

  dock: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    borderRadius: radius.dock,
    borderWidth: 1,
    backgroundColor: palette.surface,
    boxShadow: `0 6px 18px ${palette.shadow}`,
  },
  dockOnDesk: { position: 'absolute', top: space.card, right: 88, width: 320 },
  dockOnPhone: { position: 'absolute', left: space.card, right: space.card, bottom: space.between },
  dockItem: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: 56, paddingHorizontal: 14 },
  dockToggle: { flexDirection: 'row', alignItems: 'center', gap: 2, height: 56, paddingHorizontal: 14 },
}));
