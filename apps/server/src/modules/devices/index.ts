import type { Routes } from '../../platform';

export async function startDevices() {
  return {};
}

export function devicesRoutes(_routes: Routes<unknown>): void {}
