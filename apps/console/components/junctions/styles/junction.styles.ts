import { radius, withOpacity } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { DIAGRAM } from '@/utils/junction-layout';

export const useJunctionStyles = themedStyles((palette) => ({
  diagram: { width: '100%', maxWidth: 480, alignSelf: 'center', aspectRatio: DIAGRAM.width / DIAGRAM.height },
  planBar: { flexDirection: 'row', height: 28, gap: 2, borderRadius: 8, overflow: 'hidden' },
  green: {
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 6,
    backgroundColor: withOpacity(palette.lamp.green, 0.28),
  },
  greenSeconds: { flexShrink: 0 },
  greenNow: { backgroundColor: palette.good },
  clearance: { flexBasis: 0, backgroundColor: withOpacity(palette.lamp.yellow, 0.35) },
  clearanceNow: { backgroundColor: palette.lamp.yellow },
  lamp: { width: 12, height: 12, borderRadius: radius.pill },
  stepperValue: { minWidth: 44 },
}));
