import type { Routes } from '../../platform';

export async function startMap() {
  return {};
}

export function mapRoutes(_routes: Routes<unknown>): void {}
