// Puts the strategies module together.
import type { TenantContext } from '../../../platform';
import type { Lower } from '../domain/lower';
import { openActionStore } from './action-store';
import { openDecisions } from './decisions';
import { openProposals } from './proposals';
import { startRunning } from './running';
import { startWatch } from './watch';

export async function startStrategies(context: TenantContext, lower: Lower) {
  const { incidents, corridors } = lower;
  incidents.knowCorridors((segment) => corridors.containing(segment) !== undefined);
  const store = await openActionStore(context, lower);
  const proposals = openProposals(context, lower);
  const running = startRunning(context, store, lower);
  startWatch(context, store, lower);

  const { inForce, viewOf, appliedBetween } = store;
  return { ...openDecisions(context, { store, proposals, running }, lower), inForce, viewOf, appliedBetween };
}

export type Strategies = Awaited<ReturnType<typeof startStrategies>>;
