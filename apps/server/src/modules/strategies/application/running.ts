// A strategy from Apply to its end. It holds claims on devices, so a rollback is releasing them.
import { APPLY_DEADLINE_SEC } from '@traffic/contract/strategies';
import { strategyStateAfter, type StrategyStep } from '@traffic/core/incidents';
import type { StrategyOrder } from '@traffic/core/strategies';
import { HOUR_MS } from '@traffic/core/time';
import { isoOf, type TenantContext } from '../../../platform';
import type { SignClaim } from '../../devices';
import { bySystem, type IncidentEdit } from '../../incidents';
import type { Lower } from '../domain/lower';
import { judge, type Verdict } from '../domain/progress';
import type { ActionRecord } from '../infrastructure/tables';
import { messages } from '../messages';
import type { ActionStore } from './action-store';

export const REMINDER_EVERY_MS = HOUR_MS;
const RETRY_MS = 5_000;

export function startRunning(context: TenantContext, store: ActionStore, { devices, signals, incidents }: Lower) {
  const { clock } = context;
  /** The first verdict stands, however long it takes to store, so a late ack revives nothing. */
  const verdicts = new Map<string, Verdict>();

  /** Points the incident at the strategy that is left, or stands it down. */
  function showOnIncident(edit: IncidentEdit, action: ActionRecord | undefined): void {
    edit.set({ appliedStrategyId: action?.id ?? null, appliedStrategyType: action?.type ?? null });
    edit.step(action ? 'mitigate' : 'stand_down');
  }

  async function release(
    { tx }: IncidentEdit,
    action: ActionRecord,
    step: StrategyStep,
    changes: Partial<ActionRecord> = {},
  ) {
    await devices.releaseSigns(tx, action.id);
    await signals.release(tx, action.id);
    await store.update(tx, action.id, {
      ...changes,
      state: strategyStateAfter(action.state, step),
      endedAt: isoOf(clock.now()),
    });
  }

  async function conclude(edit: IncidentEdit, action: ActionRecord, verdict: Verdict): Promise<void> {
    const previous = store.liveFor(action.incidentId).find(({ id }) => id !== action.id);
    if (verdict.step === 'fail') {
      await release(edit, action, 'fail', { failure: verdict.failure });
      showOnIncident(edit, previous);
      const title = messages.failed(action.type);
      await edit.log({ text: messages.because(title, verdict.failure), action: 'strategy.failed', minor: true });
      return edit.alert('strategy_failed', title, { urgent: true, cause: verdict.failure });
    }
    const times = { startedAt: isoOf(clock.now()), remindAt: isoOf(clock.now() + REMINDER_EVERY_MS) };
    await store.update(edit.tx, action.id, { ...times, state: strategyStateAfter(action.state, 'confirm') });
    await edit.log({ text: messages.active(action.type), action: 'strategy.active', minor: true });
    await edit.alert('strategy_applied', messages.active(action.type));
    if (!previous) return;
    await release(edit, previous, 'end');
    await edit.log({ text: messages.replaced(previous.type), action: 'strategy.ended', minor: true });
  }

  async function commitVerdict(actionId: string, incidentId: string): Promise<void> {
    try {
      await incidents.edit(incidentId, bySystem, async (edit) => {
        const action = store.live.get(actionId);
        if (action?.state === 'applying') await conclude(edit, action, verdicts.get(actionId)!);
      });
      verdicts.delete(actionId);
    } catch (error) {
      context.after(RETRY_MS, () => commitVerdict(actionId, incidentId));
      throw error;
    }
  }

  async function settle(actionId: string): Promise<void> {
    const action = store.live.get(actionId);
    if (action?.state !== 'applying' || verdicts.has(actionId)) return;
    const verdict = judge(action, store.claimsOf(actionId), clock.now());
    if (!verdict) return;
    verdicts.set(actionId, verdict);
    await commitVerdict(actionId, action.incidentId);
  }

  function watchDeadline({ id, deadlineAt }: ActionRecord): void {
    context.inBackground(() => settle(id));
    // A timer may fire a moment early, and then it is set again.
    const wait = (): unknown => {
      const leftMs = Date.parse(deadlineAt!) - clock.now();
      return leftMs > 0 ? context.after(leftMs, wait) : settle(id);
    };
    context.inBackground(wait);
  }

  function onProgress(actionId: string): void {
    context.stream.changed('strategies');
    context.inBackground(() => settle(actionId));
  }
  devices.events.on('progress', onProgress);
  signals.events.on('progress', onProgress);
  incidents.onEdit(async ({ tx, incident }, before) => {
    if (incident.severity === before.severity) return;
    for (const { id } of store.liveFor(incident.id)) {
      await devices.rerankSigns(tx, id, incident.severity);
      await signals.rerank(tx, id, incident.severity);
    }
  });
  for (const action of store.live.values()) if (action.state === 'applying') watchDeadline(action);

  return {
    deadlineFromNow: () => isoOf(clock.now() + APPLY_DEADLINE_SEC * 1000),

    /** An active strategy keeps its claims until this one is confirmed, so it simply stays if this one fails. */
    async begin(edit: IncidentEdit, action: ActionRecord, orders: StrategyOrder[]): Promise<void> {
      const { tx, incident } = edit;
      const owner = { id: action.id, incidentId: incident.id, severity: incident.severity };
      const signClaims = orders.flatMap(({ device: { deviceId }, ...order }): SignClaim[] => {
        if (order.kind === 'signal') return [];
        return [order.kind === 'limit' ? { deviceId, limitKmh: order.limitKmh } : { deviceId, text: order.text }];
      });
      const junctionClaims = orders
        .filter((order) => order.kind === 'signal')
        .map(({ device, timing, approachWeights }) => ({ junctionId: device.junctionId, timing, approachWeights }));
      await devices.claimSigns(tx, owner, signClaims);
      await signals.claim(tx, owner, junctionClaims);
      showOnIncident(edit, action);
      tx.afterCommit(() => watchDeadline(action));
    },

    /** Ends the active strategy and cancels one that is applying. Returns them. */
    async endAll(edit: IncidentEdit): Promise<ActionRecord[]> {
      const actions = store.liveFor(edit.incident.id);
      for (const action of actions) await release(edit, action, 'end');
      // A closed incident goes on naming the strategy that it had.
      if (!edit.incident.closedAt) showOnIncident(edit, undefined);
      return actions;
    },
  };
}

export type Running = ReturnType<typeof startRunning>;
