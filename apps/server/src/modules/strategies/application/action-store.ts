// Applied strategies and operators' choices, with those of open incidents also in memory.
import type { StrategyAction } from '@traffic/contract/strategies';
import { roadLabel, roadNameOf } from '@traffic/core/graph';
import { and, desc, eq, gte, isNotNull, isNull, lt, or } from 'drizzle-orm';
import { isoOf, type TenantContext, type Tx } from '../../../platform';
import type { RoadAndRange } from '../../incidents';
import type { Lower } from '../domain/lower';
import { measure } from '../domain/measure';
import { progressOfClaim } from '../domain/progress';
import { strategyActions, strategyChoices, type ActionRecord, type Choice } from '../infrastructure/tables';

const MOST_SHOWN = 20;
/** Long enough for a console that polls once a minute to learn of it. */
const FAILURE_SHOWN_MS = 3 * 60_000;
const noChoice: Choice = { chosen: null, rejection: null };

export async function openActionStore(context: TenantContext, lower: Lower) {
  const { network, devices, incidents, signals, analysis } = lower;
  const failedSince = () => isoOf(context.clock.now() - FAILURE_SHOWN_MS);
  const stored = await context.transaction(async (tx) => ({
    live: await tx
      .select()
      .from(strategyActions)
      .where(isNull(strategyActions.endedAt))
      .orderBy(strategyActions.sequence),
    choices: await tx.select().from(strategyChoices),
  }));
  const live = new Map(stored.live.map((action) => [action.id, action]));
  const choices = new Map<string, Choice>(stored.choices.map((choice) => [choice.incidentId, choice]));
  let failures: ActionRecord[] = [];

  const tellDetection = () =>
    analysis.setKnownCauses(
      'signs',
      [...live.values()].flatMap(({ limitZones }) =>
        limitZones.map((zone) => ({ kind: 'speed_limit' as const, ...zone })),
      ),
    );
  tellDetection();

  function remember(tx: Tx, action: ActionRecord): ActionRecord {
    tx.afterCommit(() => {
      const wasLive = live.has(action.id);
      if (action.endedAt) live.delete(action.id);
      else live.set(action.id, action);
      if (action.failure) failures = [...failures.filter(({ endedAt }) => endedAt! > failedSince()), action];
      if (action.limitZones.length > 0 && wasLive !== live.has(action.id)) tellDetection();
    });
    tx.changed('strategies');
    return action;
  }

  const claimsOf = (actionId: string) => [...devices.progressOf(actionId), ...signals.progressOf(actionId)];

  function viewOf(action: ActionRecord): StrategyAction {
    const claims = claimsOf(action.id);
    const progressOf = (deviceId: string) => {
      if (!action.endedAt)
        return progressOfClaim(
          action,
          claims.find((claim) => claim.deviceId === deviceId),
        );
      return devices.healthOf(deviceId)?.revertPending ? 'revert_pending' : 'reverted';
    };
    const incident =
      action.state === 'active' ? incidents.open().find(({ id }) => id === action.incidentId) : undefined;
    return {
      ...action,
      current: incident ? measure(lower, incident, action.segments, context.clock.now()) : null,
      road: roadLabel(roadNameOf(network.graph, action.segments[0]!)),
      devices: action.devices.map((device) => ({
        ...device,
        online: devices.healthOf(device.deviceId)?.usable ?? false,
        progress: progressOf(device.deviceId),
      })),
    };
  }

  return {
    live: live as ReadonlyMap<string, ActionRecord>,
    liveFor: (incidentId: string) => [...live.values()].filter((action) => action.incidentId === incidentId),
    claimsOf,
    viewOf,
    inForce: () => [...live.values(), ...failures.filter(({ endedAt }) => endedAt! > failedSince())].map(viewOf),

    add: async (tx: Tx, values: typeof strategyActions.$inferInsert) =>
      remember(tx, (await tx.insert(strategyActions).values(values).returning())[0]!),
    update: async (tx: Tx, id: string, changes: Partial<ActionRecord>) =>
      remember(tx, (await tx.update(strategyActions).set(changes).where(eq(strategyActions.id, id)).returning())[0]!),

    historyOf: (tx: Tx, incidentId: string) =>
      tx
        .select()
        .from(strategyActions)
        .where(eq(strategyActions.incidentId, incidentId))
        .orderBy(desc(strategyActions.sequence))
        .limit(MOST_SHOWN),

    choiceFor: (incidentId: string) => choices.get(incidentId) ?? noChoice,
    async choose(tx: Tx, incidentId: string, choice: Choice = noChoice): Promise<void> {
      const isEmpty = !choice.chosen && !choice.rejection;
      await tx.delete(strategyChoices).where(eq(strategyChoices.incidentId, incidentId));
      if (!isEmpty) await tx.insert(strategyChoices).values({ ...choice, incidentId });
      tx.afterCommit(() => (isEmpty ? choices.delete(incidentId) : choices.set(incidentId, choice)));
    },

    /** Those that were active on any of the segments at some time in the range, oldest first. */
    async appliedBetween({ segments, from, to }: RoadAndRange) {
      const { id, incidentId, type, startedAt, endedAt } = strategyActions;
      const rows = await context.transaction((tx) =>
        tx
          .select({ id, incidentId, type, startedAt, endedAt, segments: strategyActions.segments })
          .from(strategyActions)
          .where(and(isNotNull(startedAt), lt(startedAt, to), or(isNull(endedAt), gte(endedAt, from))))
          .orderBy(strategyActions.sequence),
      );
      const wanted = new Set(segments);
      return rows
        .filter((row) => row.segments.some((segment) => wanted.has(segment)))
        .map((row) => ({ ...row, startedAt: row.startedAt! }));
    },
  };
}

export type ActionStore = Awaited<ReturnType<typeof openActionStore>>;
