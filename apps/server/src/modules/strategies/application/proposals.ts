// Proposals from the live state. Each is kept until something that it rests on changes, so that the one an operator
// confirms is the one that they read.
import type { Proposal, StrategyParams } from '@traffic/contract/strategies';
import { startOf } from '@traffic/core/graph';
import type { StrategyType } from '@traffic/core/incidents';
import { deviceLookups, isPlan, propose } from '@traffic/core/strategies';
import type { Situation, StrategyJunction, StrategyPlan, Unavailable } from '@traffic/core/strategies';
import { MINUTE_MS } from '@traffic/core/time';
import type { TenantContext } from '../../../platform';
import type { IncidentRecord } from '../../incidents';
import type { Lower } from '../domain/lower';
import { proposalOf } from '../domain/proposal-view';

export interface Offer {
  plan: StrategyPlan;
  proposal: Proposal;
}

export function openProposals(
  context: TenantContext,
  { network, devices, traffic, incidents, signals, corridors }: Lower,
) {
  const kept = new Map<string, { situation: Situation; answers: Map<string, Offer | Unavailable> }>();
  let lookups: ReturnType<typeof deviceLookups> | undefined;
  // Signs speak to drivers, whatever language the operator reads.
  const signLanguage = context.tenant.timezone === 'Europe/Istanbul' ? 'tr' : 'en';

  function forget(): void {
    if (kept.size > 0) context.stream.changed('strategies');
    kept.clear();
    lookups = undefined;
  }
  traffic.events.on('delivered', forget);
  network.events.on('changed', forget);
  devices.events.on('health', forget);
  devices.events.on('progress', forget);
  signals.events.on('plan', forget);
  incidents.events.on('changed', forget);
  incidents.works.events.on('changed', forget);
  // Loads change with no news, works begin, and a silent feed ages.
  context.every(MINUTE_MS, forget);

  function equipment() {
    const signs = devices
      .signs()
      .map((sign) => ({ ...sign, deviceId: sign.id, location: startOf(network.graph, sign.segment) }));
    const junctions = network.junctions().flatMap(({ id, name, location, approaches }): StrategyJunction[] => {
      const view = signals.viewOf(id);
      if (!view?.controllerId || !view.takesTiming || view.obstacle === 'draft_plan') return [];
      const { plan, timing, sensed, queues, controllerId: deviceId } = view;
      return [
        { junctionId: id, deviceId, name, location, approaches, plan, timing, sensed, queues, usable: !view.obstacle },
      ];
    });
    return deviceLookups(signs, junctions);
  }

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
      ...(lookups ??= equipment()),
      graph: network.graph,
      incident: { type, severity, segments, ageMin: (context.clock.now() - Date.parse(onsetEstimateAt)) / MINUTE_MS },
      speedKmh: (segment) => traffic.recentSpeedKmh(segment) ?? null,
      obstructed: new Set(others.flatMap((other) => other.segments)),
      corridor: corridorAt(segments[0]!),
      signLanguage,
    };
  }

  return {
    of(incident: IncidentRecord, type: StrategyType, params: StrategyParams = {}): Offer | Unavailable {
      // Corridors send no news, and the suggestion already follows them.
      const corridorName = corridors.containing(incident.segments[0]!)?.name;
      if (kept.get(incident.id)?.situation.corridor?.name !== corridorName) kept.delete(incident.id);
      if (!kept.has(incident.id)) kept.set(incident.id, { situation: situationOf(incident), answers: new Map() });
      const { situation, answers } = kept.get(incident.id)!;
      const question = JSON.stringify([type, params.limitKmh, params.signText, params.greenShiftSec]);
      if (!answers.has(question)) {
        const plan = propose(situation, type, params);
        answers.set(question, isPlan(plan) ? { plan, proposal: proposalOf(situation.graph, type, plan) } : plan);
      }
      return answers.get(question)!;
    },
  };
}

export type Proposals = ReturnType<typeof openProposals>;
