import type { Routes } from '../../platform';

export async function startSignals() {
  return {};
}

export function signalsRoutes(_routes: Routes<unknown>): void {}
