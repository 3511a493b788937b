import type { DockItem } from '@/components/shell/dock-item';

/** Strategies that are being applied. */
export function useStrategyDock(): DockItem[] {
  return [];
}
