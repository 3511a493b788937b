// The story of each call, as its event and alerts tell it.
import { randomUUID } from 'node:crypto';
import type { PriorityCall } from '@traffic/contract/priority';
import { approachLabel } from '@traffic/core/graph';
import type { Call, EndCause, PriorityControl } from '@traffic/core/priority';
import { verbatim, type Phrase } from '@traffic/core/text';
import { isoOf, type Clock } from '../../../platform';
import type { NewAlert } from '../../alerts';
import type { Network } from '../../network';
import type { Runs } from '../domain/runs';
import { grantedTitle, problemTitles, vehicleAt } from '../messages';
import type { EventLog, EventRecord } from './event-log';
import type { Fleet } from './fleet';

interface Parts {
  network: Network;
  fleet: Fleet;
  eventLog: EventLog;
  runs: Runs;
  control: PriorityControl;
}

export type CallRecords = ReturnType<typeof callRecordsOf>;

const unservedOutcomes: Partial<Record<EndCause, EventRecord['outcome']>> = {
  waited_too_long: 'timeout',
  no_contact: 'denied',
  fault: 'denied',
  local_control: 'denied',
  unsupported: 'denied',
};

export function callRecordsOf(clock: Clock, { network, fleet, eventLog, runs, control }: Parts) {
  const events = new WeakMap<Call, EventRecord>();
  const junctionNameOf = (id: string) => network.junction(id)?.name ?? '';

  function eventOf(call: Call): EventRecord {
    const { vehicleId, stop } = call;
    let event = events.get(call);
    if (!event) {
      const { callSign, kind } = fleet.get(vehicleId)!;
      const approach = network.junction(stop.junctionId)?.approaches[stop.approach];
      event = {
        id: randomUUID(),
        junctionId: stop.junctionId,
        vehicleId,
        callSign,
        vehicleKind: kind,
        approachLabel: approach ? approachLabel(approach) : verbatim(''),
        headingDeg: 0,
        requestedAt: isoOf(call.requestedAtMs),
        greenAt: null,
        releasedAt: null,
        outcome: null,
        cause: null,
      };
      events.set(call, event);
    }
    event.headingDeg = control.trackOf(vehicleId)?.headingDeg ?? event.headingDeg;
    return event;
  }

  const alertOf = ({ junctionId, callSign }: EventRecord, kind: NewAlert['kind'], title: Phrase): NewAlert => ({
    kind,
    title,
    detail: vehicleAt(callSign, junctionNameOf(junctionId)),
    refKind: 'junction',
    refId: junctionId,
    urgent: kind === 'priority_problem',
  });

  return {
    /** It was made, its turn came, or it ended. */
    changed(call: Call): void {
      const event = eventOf(call);
      if (!call.ended) return eventLog.record(event);
      const { cause, atMs } = call.ended;
      Object.assign(event, {
        cause,
        releasedAt: isoOf(atMs),
        outcome: event.outcome ?? unservedOutcomes[cause] ?? null,
      });
      const title = problemTitles[cause];
      // A junction that the vehicle only might have turned toward is nobody's problem.
      const isNews = title && call.stop.rank !== 'aside' && runs.isNews(call.vehicleId, cause);
      eventLog.record(event, isNews ? alertOf(event, 'priority_problem', title) : undefined);
    },

    /** The controller has confirmed it. Says whether anything is new. */
    granted(call: Call, isGreen: boolean): boolean {
      const event = eventOf(call);
      if (event.outcome && (event.greenAt || !isGreen)) return false;
      const isNews = !event.outcome && runs.isNews(call.vehicleId, 'granted');
      Object.assign(event, { outcome: 'granted', greenAt: isGreen ? isoOf(clock.now()) : null });
      eventLog.record(event, isNews ? alertOf(event, 'priority_granted', grantedTitle) : undefined);
      return true;
    },

    viewOf(call: Call): PriorityCall {
      const { id, vehicleId, callSign, junctionId, greenAt, outcome } = eventOf(call);
      return {
        eventId: id,
        vehicleId,
        callSign,
        junctionId,
        junctionName: junctionNameOf(junctionId),
        approach: call.stop.approach,
        distanceM: Math.round(call.stop.distanceM),
        arrivalSec: Math.round(call.arrivalSec),
        state: greenAt ? 'green' : outcome ? 'granted' : call.servedAtMs === null ? 'queued' : 'requested',
      };
    },
  };
}
