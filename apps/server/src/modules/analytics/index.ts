import type { Routes } from '../../platform';

export async function startAnalytics() {
  return {};
}

export function analyticsRoutes(_routes: Routes<unknown>): void {}
