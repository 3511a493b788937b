// What people change at a junction. Each change commits with its audit entry, and reaches the controller after that.
import type { ModeChange, PlanInput, TimingChange } from '@traffic/contract/junctions';
import { Refusal } from '@traffic/core/text';
import { Mutex } from 'async-mutex';
import type { Actor, TenantContext, Tx } from '../../../platform';
import type { Audit } from '../../audit';
import type { RunningJunction } from '../domain/running-junction';
import * as rules from '../domain/settings-changes';
import { saveSettings } from '../infrastructure/settings-store';
import { messages } from '../messages';
import type { JunctionBoard } from './junction-board';

const RECENT_CHANGES = 20;

type Versioned = { version?: number };

export function startOperatorChanges(context: TenantContext, board: JunctionBoard, audit: Audit) {
  const { clock } = context;
  const oneAtATime = new Mutex();
  const recentChanges = async (tx: Tx, refId: string) => (await audit.list(tx, { refId, limit: RECENT_CHANGES })).items;

  async function refuseStale(tx: Tx, junctionId: string): Promise<never> {
    const changes = await recentChanges(tx, junctionId);
    const latest = changes.find(({ action }) => rules.changesVersion(action));
    throw new Refusal(
      'conflict',
      latest ? messages.changedMeanwhile(latest.userName, latest.summary) : messages.changed,
    );
  }

  const change = (
    actor: Actor | null,
    junctionId: string,
    { version }: Versioned,
    decide: (junction: RunningJunction) => rules.SettingsChange | undefined,
  ) =>
    oneAtATime.runExclusive(() =>
      context.transaction(async (tx) => {
        const junction = board.find(junctionId);
        const before = junction.settings;
        if (version !== undefined && version !== before.version) await refuseStale(tx, junctionId);
        const decided = decide(junction);
        if (!decided) return;
        const { changed, action, summary } = decided;
        const settings = { ...before, ...changed, version: before.version + 1 };
        await saveSettings(tx, junctionId, settings, 'plans' in changed || !board.isStored(junctionId));
        await audit.record(tx, { actor, action, refId: junctionId, summary });
        tx.afterCommit(() => board.adopt(junction, settings));
        tx.changed('junctions');
      }),
    );

  // The arbiter ends a hold on the second by itself. This only stores that, and so may be late without harm.
  const hasRunOut = ({ settings: { hold } }: RunningJunction) => hold !== null && hold.expiresAtMs <= clock.now();
  context.every(1000, async () => {
    for (const { site } of board.controlled().filter(hasRunOut)) {
      await change(null, site.id, {}, (junction) => (hasRunOut(junction) ? rules.expireHold(junction) : undefined));
    }
  });

  return {
    changesOf: (junctionId: string) => context.transaction((tx) => recentChanges(tx, board.find(junctionId).site.id)),
    setMode: (actor: Actor, junctionId: string, wish: ModeChange) =>
      change(actor, junctionId, wish, (junction) => rules.changeMode(junction, wish, actor.displayName, clock.now())),
    setTiming: (actor: Actor, junctionId: string, wish: TimingChange) =>
      change(actor, junctionId, wish, (junction) => rules.changeTiming(junction, wish)),
    addPlan: (actor: Actor, junctionId: string, input: Parameters<typeof rules.addPlan>[1]) =>
      change(actor, junctionId, {}, (junction) => rules.addPlan(junction, input)),
    savePlan: (actor: Actor, junctionId: string, planId: string, { version, ...input }: PlanInput & Versioned) =>
      change(actor, junctionId, { version }, (junction) => rules.savePlan(junction, planId, input)),
    confirmPlan: (actor: Actor, junctionId: string, planId: string, seen: Versioned = {}) =>
      change(actor, junctionId, seen, (junction) => rules.confirmPlan(junction, planId)),
    removePlan: (actor: Actor, junctionId: string, planId: string) =>
      change(actor, junctionId, {}, (junction) => rules.removePlan(junction, planId)),
  };
}
