import type { View } from 'react-native';
import { feedback } from '@/services/feedback';

/** Makes sure that a refused field's error is seen. A phone scrolls only to a field that has taken the focus. */
export function reveal(_frame: View | null, error: string, hasFocus: boolean): void {
  if (!hasFocus) feedback.error(error);
}
