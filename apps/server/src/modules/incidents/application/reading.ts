// Incidents as the console and analytics read them.
import type { Incident, IncidentDetail, incidentEndpoints } from '@traffic/contract/incidents';
import { queueLengthM, linesOf, suggestedStrategy } from '@traffic/core/incidents';
import { and, desc, eq, gte, isNotNull, isNull, lt, or } from 'drizzle-orm';
import type { z } from 'zod';
import { beforeCursor, toPage, type TenantContext } from '../../../platform';
import type { Network } from '../../network';
import { placeOf } from '../domain/place';
import { incidents, timelineEntries, type IncidentRecord } from '../infrastructure/tables';
import type { Ledger } from './ledger';

const LONGEST_TIMELINE = 500;

export interface RoadAndRange {
  segments: readonly number[];
  /** ISO times; `to` is not included. */
  from: string;
  to: string;
}

export function openReading(context: TenantContext, ledger: Ledger, network: Network) {
  let inCorridor = (_segment: number) => false;

  /** Worst first, then oldest first. */
  const open = () =>
    [...ledger.open.values()].sort(
      (a, b) => b.severity - a.severity || a.detectedAt.localeCompare(b.detectedAt) || a.sequence - b.sequence,
    );
  const suggestionFor = ({ severity, segments }: IncidentRecord) =>
    suggestedStrategy(severity, inCorridor(segments[0]!));
  const viewOf = (incident: IncidentRecord): Incident => ({
    ...incident,
    ...placeOf(network, incident.segments),
    queueM: queueLengthM(network.graph, incident.segments),
    suggestedStrategy: suggestionFor(incident),
  });

  return {
    open,
    viewOf,
    suggestionFor,
    /** Corridors rank above incidents, so whoever knows both tells us how to ask. */
    knowCorridors: (contains: typeof inCorridor) => void (inCorridor = contains),

    detailOf: (id: string) =>
      context.transaction(async (tx): Promise<IncidentDetail> => {
        const incident = await ledger.read(tx, id);
        const timeline = await tx
          .select()
          .from(timelineEntries)
          .where(eq(timelineEntries.incidentId, id))
          .orderBy(desc(timelineEntries.sequence))
          .limit(LONGEST_TIMELINE);
        const { graph } = network;
        const road = { lines: linesOf(graph, incident.segments), lanes: graph.lanes[incident.segments[0]!]! };
        return { ...viewOf(incident), ...road, timeline: timeline.reverse() };
      }),

    async closedPage({ type, status, before, limit }: z.output<typeof incidentEndpoints.listClosed.query>) {
      const wanted = and(
        isNotNull(incidents.closedAt),
        type && eq(incidents.type, type),
        status && eq(incidents.status, status),
        beforeCursor(incidents.sequence, before),
      );
      const rows = await context.transaction((tx) =>
        tx
          .select()
          .from(incidents)
          .where(wanted)
          .orderBy(desc(incidents.sequence))
          .limit(limit + 1),
      );
      const { items, next } = toPage(rows, limit);
      return { items: items.map(viewOf), next };
    },

    /** Those whose queue reached any of the segments, and that were under way at some time in the range. */
    async overlapping({ segments, from, to }: RoadAndRange): Promise<IncidentRecord[]> {
      const inRange = and(
        lt(incidents.onsetEstimateAt, to),
        or(isNull(incidents.closedAt), gte(incidents.closedAt, from)),
      );
      const rows = await context.transaction((tx) =>
        tx.select().from(incidents).where(inRange).orderBy(incidents.sequence),
      );
      const wanted = new Set(segments);
      return rows.filter(({ reachedSegments }) => reachedSegments.some((segment) => wanted.has(segment)));
    },
  };
}
