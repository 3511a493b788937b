// What a strategy is judged by: its incident's queue, and the time to drive through the stretch that it acts on.
import { queueLengthM } from '@traffic/core/incidents';
import { isoOf } from '../../../platform';
import type { IncidentRecord } from '../../incidents';
import type { Lower } from './lower';

export function measure({ network, traffic }: Lower, incident: IncidentRecord, stretch: number[], atMs: number) {
  const { travelSec, measuredShare } = traffic.travelTime(stretch);
  return {
    at: isoOf(atMs),
    queueM: incident.looksCleared ? 0 : queueLengthM(network.graph, incident.segments),
    travelSec: measuredShare > 0 ? Math.round(travelSec) : null,
  };
}
