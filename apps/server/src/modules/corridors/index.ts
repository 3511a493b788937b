import type { Routes } from '../../platform';

export async function startCorridors() {
  return {};
}

export function corridorsRoutes(_routes: Routes<unknown>): void {}
