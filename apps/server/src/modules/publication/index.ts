import type { Routes } from '../../platform';

export async function startPublication() {
  return {};
}

export function publicationRoutes(_routes: Routes<unknown>): void {}
