// A running junction, as the console and the modules above see it.
import type { JunctionDetail, JunctionLive, JunctionSummary } from '@traffic/contract/junctions';
import { modeOf } from '@traffic/core/claims';
import { approachLabel } from '@traffic/core/graph';
import { cycleSecOf, groupsOfApproach, type Lamp, type Timing } from '@traffic/core/plans';
import { isoOf } from '../../../platform';
import { describeRefusal } from '../../devices';
import { messages } from '../messages';
import { isConfirmed, type Hold } from './junction-settings';
import type { RunningJunction } from './running-junction';
import type { JunctionView } from './signal-types';

const MOST_PERMISSIVE_FIRST: Lamp[] = ['protected', 'permissive', 'yellow', 'red'];

export const holdInForce = ({ settings: { hold } }: RunningJunction, nowMs: number): Hold | null =>
  hold && nowMs < hold.expiresAtMs ? hold : null;

const timingInForce = ({ request, ownTiming }: RunningJunction): Timing =>
  request?.kind === 'timing' ? request.timing : ownTiming;

export function summaryOf(junction: RunningJunction, nowMs: number): JunctionSummary {
  const { site, settings, plan, controller, obstacle } = junction;
  const mode = modeOf(junction.winner(nowMs));
  const hold = holdInForce(junction, nowMs);
  const lastSeenMs = controller?.health().lastSeenMs;
  return {
    id: site.id,
    name: site.name,
    location: site.location,
    mode,
    state: mode === 'adaptive' || mode === 'fixed' ? 'normal' : mode,
    obstacle,
    planId: settings.planId,
    cycleSec: cycleSecOf(plan, timingInForce(junction).greensSec),
    lastSeenAt: lastSeenMs ? isoOf(lastSeenMs) : null,
    holdEndsAt: hold && isoOf(hold.expiresAtMs),
    underStrategy: junction.strategies.length > 0,
  };
}

export function liveOf(junction: RunningJunction, nowMs: number): JunctionLive {
  const { site, plan, watch } = junction;
  const state = watch.lampsAt(nowMs);
  const lampOf = (approach: number) => {
    const shown = groupsOfApproach(plan, approach).map((group) => state?.lamps[group]);
    return MOST_PERMISSIVE_FIRST.find((lamp) => shown.includes(lamp)) ?? null;
  };
  return {
    mode: modeOf(junction.winner(nowMs)),
    phase: state?.phase ?? null,
    stage: state?.stage ?? null,
    guidance: watch.picture.sensing,
    lamps: state?.lamps ?? [],
    approaches: site.approaches.map(({ bearingDeg }, approach) => {
      const queue = watch.picture.queues[approach] ?? null;
      return { bearingDeg, lamp: lampOf(approach), queue: queue && Math.round(queue) };
    }),
  };
}

export function detailOf(junction: RunningJunction, nowMs: number): JunctionDetail {
  const { site, settings, plan, controller, corridor, watch } = junction;
  const summary = summaryOf(junction, nowMs);
  const hold = holdInForce(junction, nowMs);
  const beneath = junction.winner(nowMs, { faulted: false, priority: null, hold: null });
  const afterwards =
    summary.mode === 'manual' ? { hold: null, baseMode: 'adaptive' as const } : { faulted: false, priority: null };
  const strategy = junction.strategies.find((claim) => beneath.kind === 'strategy' && claim === beneath.claim);
  const [health, answer] = [controller?.health(), controller?.answer()];
  return {
    ...summary,
    version: settings.version,
    baseMode: settings.hold && !hold ? 'adaptive' : settings.baseMode,
    approaches: site.approaches.map(({ name, bearingDeg }) => ({ name, bearingDeg })),
    exitBearingsDeg: site.exitBearingsDeg,
    plans: settings.plans.map((record) => ({
      id: record.id,
      name: record.name,
      status: isConfirmed(record, site) ? 'confirmed' : 'draft',
      cycleSec: cycleSecOf(record.plan),
      plan: record.plan,
      lanes: record.lanes,
    })),
    timing: timingInForce(junction),
    splitsSec: plan.phases.map(({ greenSec }) => greenSec),
    hold: hold && { phase: hold.phase, reason: hold.reason, userName: hold.userName, endsAt: isoOf(hold.expiresAtMs) },
    strategy: strategy ? { incidentId: strategy.incidentId } : null,
    corridor: corridor && { id: corridor.id, name: corridor.name },
    nextMode: modeOf(junction.winner(nowMs, afterwards)),
    controller:
      controller && health
        ? {
            id: controller.id,
            name: controller.name,
            link: health.link,
            faults: health.faults,
            capabilities: controller.capabilities,
            confirmed: health.inSync,
            refusal: answer?.accepted === false ? describeRefusal(answer) : null,
          }
        : null,
    sensorNotes: watch.picture.setAside.map((sensor) =>
      messages.setAside(approachLabel(site.approaches[sensor.approach]!), sensor),
    ),
    live: liveOf(junction, nowMs),
  };
}

export function viewOf(junction: RunningJunction, nowMs: number): JunctionView {
  const { site, plan, controller, obstacle, watch } = junction;
  return {
    id: site.id,
    mode: modeOf(junction.winner(nowMs)),
    obstacle,
    controllerId: controller?.id ?? null,
    plan,
    timing: junction.ownTiming,
    takesTiming: controller?.capabilities.timing ?? false,
    sensed: junction.steersBySensors,
    lamps: watch.lampsAt(nowMs),
    queues: watch.picture.queues,
  };
}
