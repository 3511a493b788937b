// What claims on signs and claims on junctions have in common: progress is told once, and a release is followed up.
import { isDeepStrictEqual } from 'node:util';
import { inArray } from 'drizzle-orm';
import type { Tx } from '../../../platform';
import type { ClaimProgress } from '../domain/device-types';
import { devices } from '../infrastructure/tables';
import type { Fleet } from './fleet';

/** Returns the function to call when a claim's progress may have changed. Renewals are acked too, and are no news. */
export function progressTeller<Claim extends { ownerId: string }>(tell: (ownerId: string) => void) {
  const told = new WeakMap<Claim, ClaimProgress>();
  return (claim: Claim, progress: ClaimProgress): void => {
    if (isDeepStrictEqual(told.get(claim), progress)) return;
    told.set(claim, progress);
    tell(claim.ownerId);
  };
}

/** Call it before queueing the release itself. Each device shows "revert pending" until it accepts a later order. */
export async function expectReverts(tx: Tx, fleet: Fleet, deviceIds: string[]): Promise<void> {
  if (deviceIds.length === 0) return;
  await tx.update(devices).set({ revertPending: true }).where(inArray(devices.id, deviceIds));
  tx.afterCommit(() => {
    const reverting = deviceIds.flatMap((deviceId) => fleet.get(deviceId) ?? []);
    for (const device of reverting) [device.memory.revertPending, device.revertMark] = [true, device.channel.mark()];
    // Told once the release has been made too, so that nobody sees a claim that is both held and reverting.
    queueMicrotask(() => reverting.forEach(fleet.healthChanged));
  });
}
