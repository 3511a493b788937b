import { desk, radius, space } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export const useNetworkStyles = themedStyles((palette) => ({
  stacked: { flex: 1 },
  sideBySide: { flex: 1, flexDirection: 'row' },
  mapAbove: { flex: 4, borderBottomWidth: 1, borderColor: palette.outline },
  mapBeside: { flex: 1, borderLeftWidth: 1, borderColor: palette.outline },
  panelBelow: { flex: 5 },
  panelBeside: { width: desk.detailWidth },
  /** Side by side on the desk, and stacked on a phone. */
  hubColumn: { flexGrow: 1, flexShrink: 1, flexBasis: 380 },
  heading: { width: 84 },
  track: { height: 8, overflow: 'hidden', borderRadius: radius.pill, backgroundColor: palette.outline },
  filled: { height: 8, borderRadius: radius.pill, backgroundColor: palette.accent },
  /** Lines a button up with the field beside it, below that field's label. */
  besideField: { marginTop: 18 + space.tight },
}));
