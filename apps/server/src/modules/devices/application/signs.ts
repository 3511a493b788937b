// Speed signs and message signs. Each shows its winning claim, and is blank without one.
import { winningSignClaim, type IncidentClaim, type SignShowing } from '@traffic/core/claims';
import { Refusal } from '@traffic/core/text';
import { eq } from 'drizzle-orm';
import { isoOf, type TenantContext, type Tx } from '../../../platform';
import type { NetworkView } from '../../network';
import type { ClaimOwner, ClaimProgress, SignClaim, SignView } from '../domain/device-types';
import { signClaims } from '../infrastructure/tables';
import { messages } from '../messages';
import { expectReverts, progressTeller } from './claim-keeping';
import type { Fleet } from './fleet';

interface HeldSign extends IncidentClaim, SignShowing {
  deviceId: string;
  /** The channel's mark when it was placed. */
  mark: number;
}

export type Signs = Awaited<ReturnType<typeof startSigns>>;

export async function startSigns(context: TenantContext, fleet: Fleet, network: NetworkView) {
  const { clock } = context;
  const heldFrom = ({ placedAt, ...row }: typeof signClaims.$inferSelect): HeldSign => ({
    ...row,
    placedAtMs: Date.parse(placedAt),
    mark: fleet.get(row.deviceId)?.channel.mark() ?? 0,
  });
  let held = (await context.transaction((tx) => tx.select().from(signClaims))).map(heldFrom);
  const claimsOn = (deviceId: string) => held.filter((claim) => claim.deviceId === deviceId);
  const showingOn = (deviceId: string): SignShowing => {
    // The posted limit may have been lowered since a claim was placed.
    const postedKmh = network.graph.limitKmh[fleet.get(deviceId)?.record.segment ?? 0]!;
    const lawful = claimsOn(deviceId).filter(({ limitKmh }) => limitKmh === null || limitKmh <= postedKmh);
    const { limitKmh = null, text = null } = winningSignClaim(lawful) ?? {};
    return { limitKmh, text };
  };

  function progressOfClaim({ deviceId, mark, limitKmh, text }: HeldSign): ClaimProgress {
    const [device, showing] = [fleet.get(deviceId), showingOn(deviceId)];
    const overridden = showing.limitKmh !== limitKmh || showing.text !== text;
    return {
      deviceId,
      answer: device?.channel.answerSince(mark) ?? null,
      overridden,
      online: device?.health.usable ?? false,
    };
  }
  const tell = progressTeller<HeldSign>((ownerId) => fleet.events.emit('progress', ownerId));
  const tellProgress = (deviceId: string) => claimsOn(deviceId).forEach((claim) => tell(claim, progressOfClaim(claim)));
  fleet.events.on('health', tellProgress);
  fleet.events.on('answer', ({ id, segment }) => segment !== null && tellProgress(id));

  function show(deviceId: string, afresh = false): void {
    const device = fleet.get(deviceId);
    const { limitKmh, text } = showingOn(deviceId);
    if (device?.record.kind === 'speed_sign') device.channel.want({ type: 'limit', limitKmh }, clock.now(), { afresh });
    if (device?.record.kind === 'message_sign') device.channel.want({ type: 'message', text }, clock.now(), { afresh });
  }

  function showAfresh(deviceIds: string[]): void {
    for (const deviceId of deviceIds) show(deviceId, true);
    deviceIds.forEach(tellProgress);
  }

  for (const { record } of fleet.all()) show(record.id);
  network.events.on('changed', () => {
    for (const { deviceId } of held) {
      show(deviceId);
      tellProgress(deviceId);
    }
  });

  return {
    show,
    isClaimed: (deviceId: string) => claimsOn(deviceId).length > 0,

    viewsOn: (segment: number): SignView[] =>
      fleet.on(segment).flatMap(({ record, health }) => {
        const { kind } = record;
        if (kind !== 'speed_sign' && kind !== 'message_sign') return [];
        return [{ ...record, ...health, ...showingOn(record.id), kind, segment }];
      }),

    progressOf: (ownerId: string) => held.filter((claim) => claim.ownerId === ownerId).map(progressOfClaim),

    /** The commands leave after the commit. An owner claims once; to change its claims, use a new owner. */
    async claim(tx: Tx, { id: ownerId, severity }: ClaimOwner, claims: SignClaim[]): Promise<void> {
      if (claims.length === 0) return;
      const fits = (claim: SignClaim) =>
        fleet.get(claim.deviceId)?.record.kind === ('limitKmh' in claim ? 'speed_sign' : 'message_sign');
      if (!claims.every(fits)) throw new Refusal('conflict', messages.notFound);
      const placedAt = isoOf(clock.now());
      const values = claims.map((claim) => ({ ...claim, ownerId, severity, placedAt }));
      const rows = await tx.insert(signClaims).values(values).returning();
      tx.afterCommit(() => {
        held.push(...rows.map(heldFrom));
        showAfresh(rows.map(({ deviceId }) => deviceId));
      });
    },

    /** The owner's incident has got better or worse, which may change who has a sign. */
    async rerank(tx: Tx, ownerId: string, severity: number): Promise<void> {
      await tx.update(signClaims).set({ severity }).where(eq(signClaims.ownerId, ownerId));
      tx.afterCommit(() => {
        for (const claim of held.filter((claim) => claim.ownerId === ownerId)) {
          claim.severity = severity;
          show(claim.deviceId);
          tellProgress(claim.deviceId);
        }
      });
    },

    async release(tx: Tx, ownerId: string): Promise<void> {
      const rows = await tx.delete(signClaims).where(eq(signClaims.ownerId, ownerId)).returning();
      const deviceIds = rows.map(({ deviceId }) => deviceId);
      await expectReverts(tx, fleet, deviceIds);
      tx.afterCommit(() => {
        held = held.filter((claim) => claim.ownerId !== ownerId);
        showAfresh(deviceIds);
      });
    },
  };
}
