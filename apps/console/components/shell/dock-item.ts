import type { IconName } from '@/components/shared';
import type { Tone } from '@/constants/theme';

/** Something under way that the operator should see on every tab. */
export interface DockItem {
  key: string;
  icon: IconName;
  tone: Tone;
  /** Such as "Priority granted". */
  title: string;
  /** Such as "AMB 34-12 at Göztepe Kavşağı". */
  detail: string;
  onPress(): void;
}
