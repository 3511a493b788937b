import type { Routes } from '../../platform';

export async function startTraffic() {
  return {};
}

export function trafficRoutes(_routes: Routes<unknown>): void {}
