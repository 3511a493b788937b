import type { Routes } from '../../platform';

export async function startIncidents() {
  return {};
}

export function incidentsRoutes(_routes: Routes<unknown>): void {}
