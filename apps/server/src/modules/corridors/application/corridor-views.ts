// A corridor as the console shows it.
import type { CorridorDetail, CorridorStop, CorridorSummary } from '@traffic/contract/corridors';
import type { JunctionSummary } from '@traffic/contract/junctions';
import { timingOf } from '@traffic/core/plans';
import type { Phrase } from '@traffic/core/text';
import { obstacles, type JunctionView } from '../../signals';
import { driveSec, freeFlowSecOf, type Corridor } from '../domain/corridor';
import { greenWindowsOf } from '../domain/green-windows';
import type { Leg } from '../domain/legs';
import { messages } from '../messages';
import type { Coordination, Lower } from './coordination';

const sumOver = (legs: Leg[], measure: (leg: Leg) => number) => legs.reduce((total, leg) => total + measure(leg), 0);

function noteOn(
  { obstacle, takesTiming }: JunctionView,
  { state, underStrategy }: JunctionSummary,
  fitsCycle: boolean,
): Phrase | null {
  if (obstacle) return obstacles[obstacle];
  if (!takesTiming) return messages.takesNoTiming;
  if (!fitsCycle) return messages.cycleDoesNotFit;
  return state === 'manual' || state === 'priority' || underStrategy ? messages.overridden : null;
}

export function corridorViews({ network, traffic, signals }: Lower, coordination: Coordination) {
  function summaryOf({
    id,
    name,
    version,
    junctionIds,
    coordinationOn,
    baselineTravelSec,
    route,
    segments,
  }: Corridor): CorridorSummary {
    const freeFlowSec = (leg: Leg) => freeFlowSecOf(network.graph, leg);
    const lengthM = sumOver(route.outbound, (leg) => leg.lengthM);
    const unmappedSec = sumOver(route.outbound, (leg) => (leg.segments.length > 0 ? 0 : freeFlowSec(leg)));
    const measured = traffic.travelTime(segments);
    return {
      id,
      name,
      version,
      junctionIds,
      coordinationOn,
      lengthM: Math.round(lengthM),
      baselineTravelSec: baselineTravelSec ?? Math.round(sumOver(route.outbound, freeFlowSec)),
      travelSec: measured.measuredShare > 0 ? Math.round(measured.travelSec + unmappedSec) : null,
      measuredShare: measured.measuredShare > 0 ? (measured.measuredShare * measured.lengthM) / lengthM : 0,
      path: route.path,
    };
  }

  function detailOf(corridor: Corridor): CorridorDetail {
    const { route, junctionIds } = corridor;
    const { cycleSec, favoured, timings, metered } = coordination.timingOf(corridor);
    const legSec = (leg: Leg) => driveSec(leg.lengthM, coordination.speedKmhOn(leg));
    const runsBothWays = route.inbound.every(({ arrival }) => arrival !== null);

    const stops = junctionIds.map((id, index): CorridorStop => {
      const [view, summary, timing] = [signals.viewOf(id)!, signals.summaryOf(id), timings[index]];
      const greensOf = (approaches: (number | null)[]) =>
        timing ? greenWindowsOf(view.plan, timing, approaches[index]!) : [];
      const isUnmapped = route.outbound[index - 1]?.segments.length === 0;
      return {
        id,
        name: summary.name,
        location: summary.location,
        state: summary.state,
        obstacle: summary.obstacle,
        distanceM: Math.round(sumOver(route.outbound.slice(0, index), (leg) => leg.lengthM)),
        outboundSec: sumOver(route.outbound.slice(0, index), legSec),
        inboundSec: runsBothWays ? sumOver(route.inbound.slice(index), legSec) : null,
        offsetSec: (timing ?? timingOf(view.plan)).offsetSec,
        outboundGreens: greensOf(route.outboundApproaches),
        inboundGreens: greensOf(route.inboundApproaches),
        metered: metered.includes(index),
        note: isUnmapped ? messages.noRoad : noteOn(view, summary, Boolean(timing)),
      };
    });

    return {
      ...summaryOf(corridor),
      segmentIds: corridor.segments.map((segment) => network.segmentId(segment)),
      baselineIsFreeFlow: corridor.baselineTravelSec === null,
      cycleSec,
      favoured: favoured === 'forward' ? 'outbound' : 'inbound',
      stops,
    };
  }

  return { summaryOf, detailOf };
}
