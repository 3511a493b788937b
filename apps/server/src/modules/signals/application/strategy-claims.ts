// The claims that strategies place on junctions.
import { refuseProblems, validateTiming } from '@traffic/core/plans';
import { Refusal } from '@traffic/core/text';
import { eq } from 'drizzle-orm';
import { isoOf, type TenantContext, type Tx } from '../../../platform';
import type { Audit } from '../../audit';
import { progressTeller, type ClaimOwner, type ClaimProgress, type Devices } from '../../devices';
import type { HeldStrategy, RunningJunction } from '../domain/running-junction';
import type { StrategyClaim } from '../domain/signal-types';
import { junctionClaims } from '../infrastructure/tables';
import { messages, obstacles } from '../messages';
import type { JunctionBoard } from './junction-board';

export async function startStrategyClaims(
  context: TenantContext,
  board: JunctionBoard,
  { audit, devices }: { audit: Audit; devices: Devices },
) {
  const { clock } = context;
  const claimedBy = new Map<string, RunningJunction[]>();

  function progressAt(junction: RunningJunction, claim: HeldStrategy): ClaimProgress {
    const { obstacle, controller } = junction;
    const winner = junction.winner(clock.now());
    // A controller with a fault may well accept being released, which is not what the strategy asked for.
    const cannot =
      obstacle === 'fault' || obstacle === 'local_control'
        ? obstacle
        : obstacle === 'draft_plan'
          ? 'unknown_plan'
          : null;
    return {
      deviceId: claim.deviceId,
      answer: cannot ? { accepted: false, reason: cannot } : (controller?.answerSince(claim.mark) ?? null),
      overridden: winner.kind !== 'strategy' || winner.claim !== claim,
      online: obstacle === null,
    };
  }

  const tell = progressTeller<HeldStrategy>((ownerId) => board.events.emit('progress', ownerId));
  const tellProgress = (junction: RunningJunction) =>
    junction.strategies.forEach((claim) => tell(claim, progressAt(junction, claim)));
  devices.events.on('answer', ({ junctionId }) => board.withJunction(junctionId, tellProgress));
  board.events.on('mode', (junctionId) => board.withJunction(junctionId, tellProgress));

  function askAfresh(junctions: RunningJunction[]): void {
    for (const junction of junctions) board.reconsider(junction, true);
    junctions.forEach(tellProgress);
  }

  function hold(rows: (typeof junctionClaims.$inferSelect)[]): void {
    const claimed = rows.flatMap(({ tenantId, junctionId, placedAt, ...claim }) => {
      const junction = board.get(junctionId);
      if (!junction) return [];
      junction.strategies.push({ ...claim, placedAtMs: Date.parse(placedAt), mark: junction.controller?.mark() ?? 0 });
      claimedBy.set(claim.ownerId, [...(claimedBy.get(claim.ownerId) ?? []), junction]);
      return [junction];
    });
    askAfresh(claimed);
  }
  hold(await context.transaction((tx) => tx.select().from(junctionClaims)));

  async function note(tx: Tx, junctionIds: string[], action: 'claimed' | 'released'): Promise<void> {
    for (const { site } of junctionIds.flatMap((junctionId) => board.get(junctionId) ?? [])) {
      await audit.record(tx, {
        actor: null,
        action: `strategy.junction_${action}`,
        refId: site.id,
        summary: messages[action](site.name),
      });
    }
    if (junctionIds.length > 0) tx.changed('junctions');
  }

  return {
    progressOf: (ownerId: string): ClaimProgress[] =>
      (claimedBy.get(ownerId) ?? []).flatMap((junction) =>
        junction.strategies.filter((claim) => claim.ownerId === ownerId).map((claim) => progressAt(junction, claim)),
      ),

    /** The commands leave after the commit. An owner claims once; to change its claims, use a new owner. */
    async claim(tx: Tx, { id: ownerId, incidentId, severity }: ClaimOwner, claims: StrategyClaim[]): Promise<void> {
      if (claims.length === 0) return;
      const values = claims.map(({ junctionId, timing, approachWeights }) => {
        const { controller, confirmed, plan } = board.find(junctionId);
        if (!controller || !confirmed)
          throw new Refusal('conflict', obstacles[controller ? 'draft_plan' : 'no_controller']);
        if (!controller.capabilities.timing) throw new Refusal('conflict', messages.notOffered);
        refuseProblems(validateTiming(plan, timing));
        return {
          junctionId,
          timing,
          approachWeights,
          ownerId,
          incidentId,
          severity,
          deviceId: controller.id,
          placedAt: isoOf(clock.now()),
        };
      });
      const rows = await tx.insert(junctionClaims).values(values).returning();
      await note(
        tx,
        rows.map(({ junctionId }) => junctionId),
        'claimed',
      );
      tx.afterCommit(() => hold(rows));
    },

    /** The owner's incident has got better or worse, which may change who has a junction. */
    async rerank(tx: Tx, ownerId: string, severity: number): Promise<void> {
      await tx.update(junctionClaims).set({ severity }).where(eq(junctionClaims.ownerId, ownerId));
      tx.afterCommit(() => {
        for (const junction of claimedBy.get(ownerId) ?? []) {
          for (const claim of junction.strategies) if (claim.ownerId === ownerId) claim.severity = severity;
          board.reconsider(junction);
          tellProgress(junction);
        }
      });
      tx.changed('junctions');
    },

    async release(tx: Tx, ownerId: string): Promise<void> {
      const rows = await tx.delete(junctionClaims).where(eq(junctionClaims.ownerId, ownerId)).returning();
      await devices.expectReverts(
        tx,
        rows.map(({ deviceId }) => deviceId),
      );
      await note(
        tx,
        rows.map(({ junctionId }) => junctionId),
        'released',
      );
      tx.afterCommit(() => {
        const released = claimedBy.get(ownerId) ?? [];
        claimedBy.delete(ownerId);
        for (const junction of released)
          junction.strategies = junction.strategies.filter((claim) => claim.ownerId !== ownerId);
        askAfresh(released);
      });
    },
  };
}
