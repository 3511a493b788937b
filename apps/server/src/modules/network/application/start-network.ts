// Puts the module together for one tenant.
import type { TenantContext } from '../../../platform';
import type { Audit } from '../../audit';
import type { NetworkView } from '../domain/network-types';
import { importing } from './importing';
import { junctionEditing } from './junction-editing';
import { NetworkState } from './network-state';
import { roadEditing } from './road-editing';

export interface Network extends NetworkView {
  roads: ReturnType<typeof roadEditing>;
  sites: ReturnType<typeof junctionEditing>;
  imports: ReturnType<typeof importing>;
}

export async function startNetwork(context: TenantContext, { audit }: { audit: Audit }): Promise<Network> {
  const state = await NetworkState.load(context, audit);
  return Object.assign(state, {
    roads: roadEditing(state),
    sites: junctionEditing(state),
    imports: importing(context, state),
  });
}
