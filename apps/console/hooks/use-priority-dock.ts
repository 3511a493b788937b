import type { DockItem } from '@/components/shell/dock-item';

/** Emergency priorities in force. */
export function usePriorityDock(): DockItem[] {
  return [];
}
