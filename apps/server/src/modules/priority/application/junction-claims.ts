// Keeps each junction's priority claim in step with its calls, and takes in what its controller answers.
import { groupsOfApproach, isGreen } from '@traffic/core/plans';
import type { DenialCause, PriorityControl } from '@traffic/core/priority';
import type { TenantContext } from '../../../platform';
import type { Signals } from '../../signals';
import type { CallRecords } from './call-records';

/** Renewed every second. If this process stops, the junction is free again this much later. */
const CLAIM_LIFE_MS = 15_000;
const ANSWER_WITHIN_MS = 10_000;

interface Parts {
  signals: Signals;
  control: PriorityControl;
  records: CallRecords;
  /** Told whenever a call has changed. */
  announce(): void;
}

export function startJunctionClaims(
  { clock, inBackground }: TenantContext,
  { signals, control, records, announce }: Parts,
) {
  const { queues } = control;
  const claims = new Map<string, { approach: number; askedAtMs: number; granted: boolean }>();

  function noteProgress(junctionId: string): void {
    const claim = claims.get(junctionId);
    const junction = claim?.granted ? signals.viewOf(junctionId) : undefined;
    if (!claim || !junction) return;
    const lamps = groupsOfApproach(junction.plan, claim.approach).map((group) => junction.lamps?.lamps[group]);
    const showsGreen = lamps.every(isGreen) && lamps.includes('protected');
    const served = queues.at(junctionId).filter((call) => call.servedAtMs !== null);
    if (served.filter((call) => records.granted(call, showsGreen)).length > 0) announce();
  }

  function deny(junctionId: string, cause: DenialCause): void {
    control.deny(junctionId, cause, clock.now());
    act();
  }

  function place(junctionId: string): void {
    const approach = queues.approachServed(junctionId);
    if (approach === null) {
      if (claims.delete(junctionId)) signals.releasePriority(junctionId);
      return;
    }
    const standing = claims.get(junctionId);
    const claim = standing?.approach === approach ? standing : { approach, askedAtMs: clock.now(), granted: false };
    claims.set(junctionId, claim);
    inBackground(async () => {
      const answer = await signals.callPriority({ junctionId, approach, expiresAtMs: clock.now() + CLAIM_LIFE_MS });
      if (claims.get(junctionId) !== claim || answer === 'withdrawn') return;
      if (answer !== 'granted') return deny(junctionId, answer);
      claim.granted = true;
      noteProgress(junctionId);
    });
  }

  /** Carries out what the control has decided: the commands first, and then the records. */
  function act(): void {
    const changed = queues.takeChanges();
    for (const junctionId of new Set(changed.map((call) => call.stop.junctionId))) place(junctionId);
    for (const call of changed) records.changed(call);
    if (changed.length > 0) announce();
  }

  signals.events.on('lamps', noteProgress);

  return {
    act,
    renew(): void {
      for (const [junctionId, { granted, askedAtMs }] of [...claims]) {
        if (!granted && clock.now() - askedAtMs >= ANSWER_WITHIN_MS) deny(junctionId, 'no_contact');
        else place(junctionId);
      }
    },
  };
}
