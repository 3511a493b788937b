import { themedStyles } from '@/hooks/use-theme';

export const useOptionStyles = themedStyles((palette) => ({
  column: { flex: 1 },
  fill: { flexGrow: 1 },
  unavailable: { backgroundColor: palette.page, borderStyle: 'dashed' },
}));
