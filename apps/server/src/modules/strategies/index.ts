import type { Routes } from '../../platform';

export async function startStrategies() {
  return {};
}

export function strategiesRoutes(_routes: Routes<unknown>): void {}
