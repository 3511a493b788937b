// Junction control. Only this module commands a controller; priority, corridors and strategies place claims.
import { isDeepStrictEqual } from 'node:util';
import { Refusal } from '@traffic/core/text';
import type { TenantContext } from '../../../platform';
import type { Audit } from '../../audit';
import type { Devices } from '../../devices';
import type { Network } from '../../network';
import type { Traffic } from '../../traffic';
import { detailOf, liveOf, summaryOf, viewOf } from '../domain/junction-views';
import type { CorridorClaim, RunningJunction } from '../domain/running-junction';
import { messages } from '../messages';
import { startControlLoop } from './control-loop';
import { listInForce } from './in-force';
import { startJunctionBoard } from './junction-board';
import { startOperatorChanges } from './operator-changes';
import { startPriorityClaims } from './priority-claims';
import { startStrategyClaims } from './strategy-claims';

interface Lower {
  audit: Audit;
  network: Network;
  devices: Devices;
  traffic: Traffic;
}

export type Signals = Awaited<ReturnType<typeof startSignals>>;

const isOverridden = ({ priority, settings, strategies }: RunningJunction) =>
  priority !== null || settings.hold !== null || strategies.length > 0;

export async function startSignals(context: TenantContext, lower: Lower) {
  const { clock } = context;
  const { audit, network, devices } = lower;
  const board = await startJunctionBoard(context, lower);
  const strategyClaims = await startStrategyClaims(context, board, lower);
  startControlLoop(context, board, lower);

  network.guardRemovals((removal) =>
    removal.kind === 'rearrange' && isOverridden(board.find(removal.junctionId)) ? [messages.anOverride] : [],
  );
  devices.events.on('detaching', (junctionId) => {
    const junction = board.find(junctionId);
    if (isOverridden(junction)) throw new Refusal('conflict', messages.overriddenAt(junction.site.name));
  });

  return {
    ...strategyClaims,
    ...startPriorityClaims(context, board, devices),
    ...startOperatorChanges(context, board, audit),
    events: board.events,
    summaries: async () => (await board.all()).map((junction) => summaryOf(junction, clock.now())),
    summaryOf: (junctionId: string) => summaryOf(board.find(junctionId), clock.now()),
    detailOf: (junctionId: string) => detailOf(board.find(junctionId), clock.now()),
    liveOf: (junctionId: string) => liveOf(board.find(junctionId), clock.now()),
    loadOf: (junctionId: string) => board.find(junctionId).watch.load(),
    inForce: () => listInForce(board, devices, clock.now()),

    viewOf(junctionId: string) {
      const junction = board.get(junctionId);
      return junction && viewOf(junction, clock.now());
    },

    /** A junction follows one corridor; null lets it go. The corridors module places these again on each start. */
    followCorridor: (junctionId: string, claim: CorridorClaim | null) =>
      board.withJunction(junctionId, (junction) => {
        if (isDeepStrictEqual(junction.corridor, claim)) return;
        junction.corridor = claim;
        board.reconsider(junction);
      }),
  };
}
