// Finds the road that a report is about.
import type { AnalyticsReport, ReportQuery, ReportSubject } from '@traffic/contract/analytics';
import { approachLabel, bearingOf, roadNameOf } from '@traffic/core/graph';
import { Refusal, verbatim } from '@traffic/core/text';
import { found, type TenantContext } from '../../../platform';
import type { Corridors } from '../../corridors';
import type { NetworkView } from '../../network';
import { messages } from '../messages';
import { buildReport, type ReportSources, type Road } from './build-report';
import { rememberTravelAround } from './travel-around';

type Lower = Pick<ReportSources, 'traffic' | 'incidents' | 'strategies'> & {
  network: NetworkView;
  corridors: Corridors;
};

export interface Analytics {
  report(subject: ReportSubject, query: ReportQuery): Promise<AnalyticsReport>;
}

export async function startAnalytics({ tenant, clock }: TenantContext, lower: Lower): Promise<Analytics> {
  const { network, corridors } = lower;
  const travelAround = rememberTravelAround(clock, lower.traffic, network);

  function segmentRoad(id: string): Road {
    const segment = network.segmentNumber(id);
    const name = roadNameOf(network.graph, segment);
    return { name: approachLabel({ name, bearingDeg: bearingOf(network.graph, segment) }), segments: [segment] };
  }

  function corridorRoad(id: string, { direction }: ReportQuery): Road {
    const { name, segments, reverseSegments } = found(corridors.get(id));
    const road =
      direction === 'outbound'
        ? { name: verbatim(name), segments: [...segments] }
        : { name: messages.inbound(name), segments: [...reverseSegments] };
    if (road.segments.length === 0) throw new Refusal('invalid', messages.noRoad, 'direction');
    return road;
  }

  return {
    report({ kind, id }, query) {
      const road = kind === 'segment' ? segmentRoad(id) : corridorRoad(id, query);
      return buildReport({ ...lower, travelAround, timezone: tenant.timezone, nowMs: clock.now() }, road, query);
    },
  };
}
