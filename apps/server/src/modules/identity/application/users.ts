// A municipality's people.
import { hash } from '@node-rs/argon2';
import { controlRoom } from '@traffic/contract/endpoint';
import { Refusal } from '@traffic/core/text';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { found, type Actor, type TenantContext, type Tx } from '../../../platform';
import type { Audit } from '../../audit';
import { users } from '../infrastructure/tables';
import { auditLines, messages } from '../messages';
import { invite, newCode, userOf, type Invitee, type UserRow } from './accounts';
import { limitedPasswordCheck } from './password-tries';
import type { Sessions } from './sessions';

export function usersOf(context: TenantContext, audit: Audit, sessions: Sessions) {
  const isRight = limitedPasswordCheck();
  const inTenant = eq(users.tenantId, context.tenant.id);
  const byId = (id: string) => and(inTenant, eq(users.id, id));
  const workingSupervisors = and(inTenant, eq(users.role, 'supervisor'), users.active, isNotNull(users.passwordHash));
  const read = async (id: string) =>
    found((await context.transaction((tx) => tx.select().from(users).where(byId(id))))[0]);

  async function change(tx: Tx, id: string, columns: Partial<UserRow>): Promise<UserRow> {
    // Locked first, so that two supervisors cannot remove each other at the same moment.
    await tx.select({ id: users.id }).from(users).where(workingSupervisors).orderBy(users.id).for('update');
    const [row] = await tx
      .update(users)
      .set({ id, ...columns })
      .where(byId(id))
      .returning();
    const changed = found(row);
    if ((await tx.$count(users, workingSupervisors)) === 0) throw new Refusal('conflict', messages.lastSupervisor);
    sessions.forgetAll(tx);
    tx.changed('users', 'session');
    return changed;
  }

  return {
    get: async (id: string) => userOf(await read(id)),

    async list() {
      const rows = await context.transaction((tx) => tx.select().from(users).where(inTenant).orderBy(users.email));
      return rows.map(userOf);
    },

    async controlRoomIds(tx: Tx): Promise<string[]> {
      const onDuty = and(inTenant, users.active, inArray(users.role, [...controlRoom]));
      return (await tx.select({ id: users.id }).from(users).where(onDuty)).map(({ id }) => id);
    },

    invite: (actor: Actor, invitee: Invitee) =>
      context.transaction(
        async (tx) => {
          const invitation = await invite(tx, tx.tenantId, invitee, context.clock.now());
          const summary = auditLines.invited(invitee.displayName, invitee.role);
          await audit.record(tx, { actor, action: 'user.invited', refId: invitation.user.id, summary });
          tx.changed('users');
          return invitation;
        },
        { acrossTenants: true },
      ),

    update: (actor: Actor, id: string, columns: Partial<Pick<UserRow, 'displayName' | 'role' | 'active'>>) =>
      context.transaction(async (tx) => {
        const user = await change(tx, id, columns);
        if (!user.active) await sessions.endAllOf(tx, id);
        tx.afterCommit(() => context.stream.changeRole(id, user.role));
        const summary = auditLines.updated(user.displayName, user.role, user.active);
        await audit.record(tx, { actor, action: 'user.updated', refId: id, summary });
        return userOf(user);
      }),

    issueCode: (actor: Actor, id: string) =>
      context.transaction(async (tx) => {
        if (id === actor.id) throw new Refusal('conflict', messages.ownCode);
        const { columns, ...issued } = newCode(context.clock.now());
        const user = await change(tx, id, columns);
        await sessions.endAllOf(tx, id);
        await audit.record(tx, {
          actor,
          action: 'user.code',
          refId: id,
          summary: auditLines.codeIssued(user.displayName),
        });
        return { user: userOf(user), ...issued };
      }),

    unassign: (actor: Actor, id: string) =>
      context.transaction(
        async (tx) => {
          const user = await change(tx, id, { tenantId: null, pushToken: null, codeHash: null, codeExpiresAt: null });
          await sessions.endAllOf(tx, id);
          const summary = auditLines.unassigned(user.displayName);
          await audit.record(tx, { actor, action: 'user.unassigned', refId: id, summary });
        },
        { acrossTenants: true },
      ),

    async changePassword(actor: Actor, currentPassword: string, password: string): Promise<void> {
      const stored = (await read(actor.id)).passwordHash;
      const wrong = new Refusal('invalid', messages.wrongPassword, 'currentPassword');
      if (!stored || !(await isRight(actor.sessionId, stored, currentPassword))) throw wrong;
      const passwordHash = await hash(password);
      await context.transaction(async (tx) => {
        // A supervisor may have ended the old password while it was being checked.
        const unchanged = and(byId(actor.id), eq(users.passwordHash, stored));
        if ((await tx.update(users).set({ passwordHash }).where(unchanged).returning()).length === 0) throw wrong;
        await sessions.endAllOf(tx, actor.id, actor.sessionId);
        await audit.record(tx, {
          actor,
          action: 'user.password_set',
          refId: actor.id,
          summary: auditLines.passwordSet,
        });
      });
    },

    setPushToken: (id: string, pushToken: string | null) =>
      context.transaction((tx) => tx.update(users).set({ pushToken }).where(byId(id))),
  };
}
