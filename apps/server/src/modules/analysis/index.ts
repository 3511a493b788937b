import type { Routes } from '../../platform';

export async function startAnalysis() {
  return {};
}

export function analysisRoutes(_routes: Routes<unknown>): void {}
