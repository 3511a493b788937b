// While a strategy is active: what it achieves, devices that drop out, and a reminder each hour.
import { MINUTE_MS } from '@traffic/core/time';
import { isoOf, type TenantContext } from '../../../platform';
import { bySystem, type IncidentEdit } from '../../incidents';
import type { Lower } from '../domain/lower';
import { measure } from '../domain/measure';
import { namesOf } from '../domain/progress';
import type { ActionRecord } from '../infrastructure/tables';
import { messages } from '../messages';
import type { ActionStore } from './action-store';
import { REMINDER_EVERY_MS } from './running';

const LOOK_EVERY_MS = 5_000;
/** A device that reconnects within this time, as all do after a restart, is not worth an alert. */
const DROPOUT_GRACE_MS = 20_000;
const MOST_MEASUREMENTS = 180;

export function startWatch(context: TenantContext, store: ActionStore, lower: Lower): void {
  const { clock } = context;
  const active = () => [...store.live.values()].filter(({ state }) => state === 'active');
  const ifStillActive = (
    { id, incidentId }: ActionRecord,
    work: (edit: IncidentEdit, action: ActionRecord) => Promise<void>,
  ) =>
    lower.incidents.edit(incidentId, bySystem, async (edit) => {
      const action = store.live.get(id);
      if (action) await work(edit, action);
    });

  async function takeStock(edit: IncidentEdit, action: ActionRecord): Promise<void> {
    const nowMs = clock.now();
    const measurements = [...action.measurements, measure(lower, edit.incident, action.segments, nowMs)];
    // The first stays, since it is what the rest are compared with.
    if (measurements.length > MOST_MEASUREMENTS) measurements.splice(1, 1);
    await store.update(edit.tx, action.id, { measurements });
    if (nowMs < Date.parse(action.remindAt!)) return;

    const startedMs = Date.parse(action.startedAt!);
    const hours = Math.floor((nowMs - startedMs) / REMINDER_EVERY_MS);
    await store.update(edit.tx, action.id, { remindAt: isoOf(startedMs + (hours + 1) * REMINDER_EVERY_MS) });
    await edit.alert('strategy_reminder', messages.stillActive(action.type, hours));
  }

  async function tellOfDropouts(edit: IncidentEdit, action: ActionRecord, lostDeviceIds: string[]): Promise<void> {
    const gone = namesOf(action, (id) => lostDeviceIds.includes(id) && !action.lostDeviceIds.includes(id));
    const back = namesOf(action, (id) => !lostDeviceIds.includes(id) && action.lostDeviceIds.includes(id));
    await store.update(edit.tx, action.id, { lostDeviceIds });
    edit.tx.changed('incidents');
    if (back.length > 0) await edit.log({ text: messages.cameBack(back), minor: true });
    if (gone.length === 0) return;
    await edit.log({ text: messages.droppedOut(gone), minor: true });
    await edit.alert('strategy_device_lost', messages.deviceLost(action.type), {
      urgent: true,
      cause: messages.droppedOut(gone),
    });
  }

  let failingSinceMs = new Map<string, number>();
  async function lookForDropouts(): Promise<void> {
    const before = failingSinceMs;
    failingSinceMs = new Map();
    for (const action of active()) {
      const failing = store.claimsOf(action.id).filter(({ online, answer }) => !online || !answer?.accepted);
      const lost = failing.flatMap(({ deviceId }) => {
        const sinceMs = before.get(deviceId) ?? clock.now();
        failingSinceMs.set(deviceId, sinceMs);
        return clock.now() - sinceMs >= DROPOUT_GRACE_MS || action.lostDeviceIds.includes(deviceId) ? [deviceId] : [];
      });
      if (lost.toSorted().join() === action.lostDeviceIds.toSorted().join()) continue;
      await ifStillActive(action, (edit, current) => tellOfDropouts(edit, current, lost));
    }
  }

  context.every(LOOK_EVERY_MS, lookForDropouts);
  context.every(MINUTE_MS, () => Promise.all(active().map((action) => ifStillActive(action, takeStock))));
}
