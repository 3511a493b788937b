import { keyEndpoints, sessionEndpoints, userEndpoints } from '@traffic/contract/identity';
import { randomUUID } from 'node:crypto';
import { found, isoOf, type Routes } from '../../../platform';
import type { Audit } from '../../audit';
import type { Identity } from '../application/identity';
import { passwordSignIn, redeemCode } from '../application/sign-in';
import { auditLines } from '../messages';

type IdentityRoutes = Routes<{ identity: Identity; audit: Audit }>;

function sessionRoutes(routes: IdentityRoutes): void {
  const signIn = passwordSignIn();
  routes.handleWithoutTenant(sessionEndpoints.signIn, ({ body, clientAddress, ...attempt }) =>
    signIn(attempt, clientAddress, body.email, body.password),
  );
  routes.handleWithoutTenant(sessionEndpoints.redeemCode, ({ body, ...attempt }) =>
    redeemCode(attempt, body.code, body.password, body.displayName),
  );
  routes.handle(sessionEndpoints.account, async ({ city, context, actor }) => ({
    user: await city.identity.users.get(actor.id),
    tenant: context.tenant,
    serverTime: isoOf(context.clock.now()),
  }));
  routes.handle(sessionEndpoints.signOut, ({ city, context, actor }) =>
    context.transaction((tx) => city.identity.sessions.endOne(tx, actor.sessionId)),
  );
  routes.handle(sessionEndpoints.changePassword, ({ city, actor, body }) =>
    city.identity.users.changePassword(actor, body.currentPassword, body.password),
  );
  routes.handle(sessionEndpoints.setPushToken, ({ city, actor, body }) =>
    city.identity.users.setPushToken(actor.id, body.pushToken),
  );
}

function userRoutes(routes: IdentityRoutes): void {
  routes.handle(userEndpoints.list, ({ city }) => city.identity.users.list());
  routes.handle(userEndpoints.invite, ({ city, actor, body }) => city.identity.users.invite(actor, body));
  routes.handle(userEndpoints.update, ({ city, actor, params, body }) =>
    city.identity.users.update(actor, params.id, body),
  );
  routes.handle(userEndpoints.issueCode, ({ city, actor, params }) => city.identity.users.issueCode(actor, params.id));
  routes.handle(userEndpoints.unassign, ({ city, actor, params }) => city.identity.users.unassign(actor, params.id));
}

// Device and tracker keys are managed with their device or vehicle.
const feedKeysOf = ({ keys }: Identity) =>
  keys.all().flatMap(({ kind, ...key }) => (kind === 'feed' || kind === 'detector' ? [{ ...key, kind }] : []));

function keyRoutes(routes: IdentityRoutes): void {
  routes.handle(keyEndpoints.list, ({ city }) => feedKeysOf(city.identity));

  routes.handle(keyEndpoints.issue, ({ city, context, actor, body }) =>
    context.transaction(async (tx) => {
      const id = randomUUID();
      const secret = await city.identity.keys.issue(tx, { ...body, subjectId: id });
      await city.audit.record(tx, { actor, action: 'key.issued', refId: id, summary: auditLines.keyIssued(body.name) });
      tx.changed('keys');
      return { ...body, id, secret, createdAt: isoOf(context.clock.now()) };
    }),
  );

  routes.handle(keyEndpoints.revoke, ({ city, context, actor, params }) =>
    context.transaction(async (tx) => {
      const { id, name } = found(feedKeysOf(city.identity).find((key) => key.id === params.id));
      await city.identity.keys.revoke(tx, id);
      await city.audit.record(tx, { actor, action: 'key.revoked', refId: id, summary: auditLines.keyRevoked(name) });
      tx.changed('keys');
    }),
  );
}

export function identityRoutes(routes: IdentityRoutes): void {
  sessionRoutes(routes);
  userRoutes(routes);
  keyRoutes(routes);
}
