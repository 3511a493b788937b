// Works out each corridor's common cycle and offsets, and places them as claims on its junctions.
import type { Timing } from '@traffic/core/plans';
import { coordinateCorridor, type CorridorJunction, type CorridorTiming } from '@traffic/core/signals';
import type { TenantContext } from '../../../platform';
import type { Network } from '../../network';
import type { Signals } from '../../signals';
import type { Traffic } from '../../traffic';
import { freeFlowSecOf, type Corridor } from '../domain/corridor';
import type { Leg } from '../domain/legs';

export const RETIME_EVERY_MS = 120_000;
/** The last cells before a stop line measure the wait at red, not the speed of a platoon. */
const QUEUEING_SEGMENTS = 2;

export interface Lower {
  network: Network;
  traffic: Traffic;
  signals: Signals;
}

export type Coordination = ReturnType<typeof coordinationOf>;

export function coordinationOf({ clock }: TenantContext, { network, traffic, signals }: Lower) {
  const latest = new Map<string, { timing: CorridorTiming; corridor: Corridor; atMs: number }>();

  function movingSpeedKmhOn({ segments }: Leg): number | null {
    const { speedKmh, measuredShare } = traffic.travelTime(
      segments.slice(0, Math.max(1, segments.length - QUEUEING_SEGMENTS)),
    );
    return measuredShare > 0 ? speedKmh : null;
  }

  const freeFlowKmhOn = (leg: Leg) => (3.6 * leg.lengthM) / freeFlowSecOf(network.graph, leg);

  function junctionsOf({ junctionIds, route }: Corridor, weights?: ReadonlyMap<string, number[]>): CorridorJunction[] {
    return junctionIds.map((junctionId, index) => {
      const leg = Math.max(0, index - 1);
      return {
        plan: signals.viewOf(junctionId)!.plan,
        load: signals.loadOf(junctionId),
        forwardApproach: route.outboundApproaches[index]!,
        backwardApproach: route.inboundApproaches[index]!,
        distanceM: route.outbound[leg]!.lengthM,
        freeFlowKmh: freeFlowKmhOn(route.outbound[leg]!),
        forwardSpeedKmh: movingSpeedKmhOn(route.outbound[leg]!),
        backwardSpeedKmh: movingSpeedKmhOn(route.inbound[leg]!),
        weights: weights?.get(junctionId),
      };
    });
  }

  const previousOf = ({ id, version }: Corridor) =>
    latest.get(id)?.corridor.version === version ? latest.get(id)!.timing : undefined;

  function workOut(corridor: Corridor): CorridorTiming {
    const timing = coordinateCorridor(junctionsOf(corridor), previousOf(corridor), clock.now());
    latest.set(corridor.id, { timing, corridor, atMs: clock.now() });
    return timing;
  }

  function canFollow(junctionId: string): boolean {
    const view = signals.viewOf(junctionId);
    return view !== undefined && view.takesTiming && view.obstacle !== 'draft_plan';
  }

  return {
    canFollow,
    /** The speed that offsets are drawn against. */
    speedKmhOn: (leg: Leg) => movingSpeedKmhOn(leg) ?? freeFlowKmhOn(leg),

    /** The offset plan in force or, for a corridor that is off, the one that switching on would bring. */
    timingOf(corridor: Corridor): CorridorTiming {
      const known = latest.get(corridor.id);
      const isCurrent =
        known?.corridor === corridor && (corridor.coordinationOn || clock.now() - known.atMs < RETIME_EVERY_MS);
      return isCurrent ? known.timing : workOut(corridor);
    },

    /** What a strategy would run, with its own approach weights by junction. It does not vary with the clock. */
    timingsFor(corridor: Corridor, weights: ReadonlyMap<string, number[]>): Map<string, Timing> {
      const { timings } = coordinateCorridor(junctionsOf(corridor, weights), previousOf(corridor));
      return new Map(timings.flatMap((timing, index) => (timing ? [[corridor.junctionIds[index]!, timing]] : [])));
    },

    retime(corridor: Corridor): void {
      const { id, name, junctionIds, coordinationOn } = corridor;
      if (!coordinationOn) return void latest.delete(id);
      workOut(corridor).timings.forEach((timing, index) => {
        const junctionId = junctionIds[index]!;
        signals.followCorridor(junctionId, timing && canFollow(junctionId) ? { id, name, timing } : null);
      });
    },

    /** Lets go of every junction that it coordinated, but for those that it is about to retime. */
    release({ id, junctionIds, coordinationOn }: Corridor, keptIds: string[] = []): void {
      latest.delete(id);
      if (!coordinationOn) return;
      for (const junctionId of junctionIds) if (!keptIds.includes(junctionId)) signals.followCorridor(junctionId, null);
    },
  };
}
