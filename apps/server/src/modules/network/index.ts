import type { Routes } from '../../platform';

export async function startNetwork() {
  return {};
}

export function networkRoutes(_routes: Routes<unknown>): void {}
