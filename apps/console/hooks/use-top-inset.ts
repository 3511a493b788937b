import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOffline } from '@/stores/connection';

/** The room that a screen leaves for the status bar. The offline banner takes that over while it shows. */
export function useTopInset(): number {
  const { top } = useSafeAreaInsets();
  return useOffline() ? 0 : top;
}
