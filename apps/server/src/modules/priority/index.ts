import type { Routes } from '../../platform';

export async function startPriority() {
  return {};
}

export function priorityRoutes(_routes: Routes<unknown>): void {}
