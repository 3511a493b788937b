// What the devices' answers mean for a strategy.
import type { DeviceProgress } from '@traffic/contract/strategies';
import type { Phrase } from '@traffic/core/text';
import type { ClaimProgress } from '../../devices';
import type { ActionRecord } from '../infrastructure/tables';
import { messages } from '../messages';

export type Verdict = { step: 'confirm' } | { step: 'fail'; failure: Phrase };

export const namesOf = ({ devices }: ActionRecord, chosen: (deviceId: string) => boolean): string[] =>
  devices.filter(({ deviceId }) => chosen(deviceId)).map(({ name }) => name);

/** Undefined while it has to wait. An answer counts only if it came before the deadline. */
export function judge(action: ActionRecord, claims: ClaimProgress[], nowMs: number): Verdict | undefined {
  const accepted = (deviceId: string) => claims.find((claim) => claim.deviceId === deviceId)?.answer?.accepted;
  const refusing = namesOf(action, (deviceId) => accepted(deviceId) === false);
  const silent = namesOf(action, (deviceId) => accepted(deviceId) === undefined);
  if (refusing.length > 0) return { step: 'fail', failure: messages.refusedBy(refusing) };
  if (nowMs < Date.parse(action.deadlineAt!)) return silent.length === 0 ? { step: 'confirm' } : undefined;
  return { step: 'fail', failure: messages.silent(silent.length > 0 ? silent : namesOf(action, () => true)) };
}

/** Of one device of a strategy that is applying or active. */
export function progressOfClaim({ state }: ActionRecord, claim: ClaimProgress | undefined): DeviceProgress {
  if (claim?.answer?.accepted === false) return 'refused';
  if (!claim?.online) return state === 'active' || claim?.answer ? 'lost' : 'waiting';
  if (!claim.answer) return 'waiting';
  return claim.overridden ? 'overridden' : 'confirmed';
}
