// Proposals from the live state. Each is kept until something that it rests on changes, so that the one an operator
// confirms is the one that they read.
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Proposal, StrategyParams } from '@traffic/contract/strategies';
import { startOf } from '@traffic/core/graph';
import type { StrategyType } from '@traffic/core/incidents';
import { isPlan, proposeInSteps, stopLinesOf } from '@traffic/core/strategies';
import type { Situation, StrategyPlan, Unavailable } from '@traffic/core/strategies';
import { MINUTE_MS } from '@traffic/core/time';
import { Mutex } from 'async-mutex';
import { finishInSlices, type TenantContext } from '../../../platform';
import type { IncidentRecord } from '../../incidents';
import type { JunctionRecord } from '../../network';
import type { Lower } from '../domain/lower';
import { proposalOf } from '../domain/proposal-view';

export interface Offer {
  plan: StrategyPlan;
  proposal: Proposal;
}

type StopLines = ReturnType<typeof stopLinesOf<JunctionRecord>>;

/** This thread also controls the signals, so proposals are worked out one at a time, in slices. */
const oneAtATime = new Mutex();

async function workOut(situation: Situation, type: StrategyType, params: StrategyParams): Promise<Offer | Unavailable> {
  const steps = proposeInSteps(situation, type, params);
  const plan = await oneAtATime.runExclusive(() => nextTurn().then(() => finishInSlices(steps)));
  return isPlan(plan) ? { plan, proposal: proposalOf(situation.graph, type, plan) } : plan;
}

export function openProposals(
  context: TenantContext,
  { network, devices, traffic, incidents, signals, corridors }: Lower,
) {
  const kept = new Map<string, { situation: Situation; answers: Map<string, Promise<Offer | Unavailable>> }>();
  let stopLines: StopLines | undefined;
  // Signs speak to drivers, whatever language the operator reads.
  const signLanguage = context.tenant.timezone === 'Europe/Istanbul' ? 'tr' : 'en';

  function forget(): void {
    if (kept.size > 0) context.stream.changed('strategies');
    kept.clear();
  }
  traffic.events.on('delivered', forget);
  network.events.on('changed', () => {
    stopLines = undefined;
    forget();
  });
  devices.events.on('health', forget);
  devices.events.on('progress', forget);
  signals.events.on('plan', forget);
  incidents.events.on('changed', forget);
  incidents.works.events.on('changed', forget);
  // Loads change with no news, works begin, and a silent feed ages.
  context.every(MINUTE_MS, forget);

  const signsOn: Situation['signsOn'] = (segment) =>
    devices.signsOn(segment).map((sign) => ({ ...sign, deviceId: sign.id, location: startOf(network.graph, segment) }));

  const controlledAmong =
    (lines: StopLines): Situation['stopLineOf'] =>
    (segment) => {
      const stopLine = lines.get(segment);
      const view = stopLine && signals.viewOf(stopLine.junction.id);
      if (!stopLine || !view?.controllerId || !view.takesTiming || view.obstacle === 'draft_plan') return undefined;
      const { id: junctionId, name, location, approaches } = stopLine.junction;
      const { plan, timing, sensed, queues, controllerId: deviceId } = view;
      const junction = { junctionId, deviceId, name, location, approaches, plan, timing, sensed, queues };
      return { junction: { ...junction, usable: !view.obstacle }, approach: stopLine.approach };
    };

  function corridorAt(segment: number): Situation['corridor'] {
    const corridor = corridors.containing(segment);
    if (!corridor) return null;
    return {
      name: corridor.name,
      segments: corridor.segments.includes(segment) ? corridor.segments : corridor.reverseSegments,
      timingsFor: (weights) => corridors.timingsFor(corridor.id, weights),
    };
  }

  function situationOf({ id, type, severity, segments, onsetEstimateAt }: IncidentRecord): Situation {
    const others = [...incidents.open().filter((other) => other.id !== id), ...incidents.works.underWay()];
    return {
      signsOn,
      stopLineOf: controlledAmong((stopLines ??= stopLinesOf(network.junctions()))),
      graph: network.graph,
      incident: { type, severity, segments, ageMin: (context.clock.now() - Date.parse(onsetEstimateAt)) / MINUTE_MS },
      speedKmh: (segment) => traffic.recentSpeedKmh(segment) ?? null,
      obstructed: new Set(others.flatMap((other) => other.segments)),
      corridor: corridorAt(segments[0]!),
      signLanguage,
    };
  }

  return {
    of(incident: IncidentRecord, type: StrategyType, params: StrategyParams = {}): Promise<Offer | Unavailable> {
      // Corridors send no news, and the suggestion already follows them.
      const corridorName = corridors.containing(incident.segments[0]!)?.name;
      if (kept.get(incident.id)?.situation.corridor?.name !== corridorName) kept.delete(incident.id);
      if (!kept.has(incident.id)) kept.set(incident.id, { situation: situationOf(incident), answers: new Map() });
      const { situation, answers } = kept.get(incident.id)!;
      const question = JSON.stringify([type, params.limitKmh, params.signText, params.greenShiftSec]);
      if (!answers.has(question)) answers.set(question, workOut(situation, type, params));
      return answers.get(question)!;
    },
  };
}

export type Proposals = ReturnType<typeof openProposals>;
