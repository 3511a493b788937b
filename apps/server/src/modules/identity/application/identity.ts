import type { TenantContext } from '../../../platform';
import type { Audit } from '../../audit';
import { keysOf } from './keys';
import { sessionsOf } from './sessions';
import { usersOf } from './users';

export async function startIdentity(context: TenantContext, { audit }: { audit: Audit }) {
  const sessions = sessionsOf(context);
  return { sessions, users: usersOf(context, audit, sessions), keys: await keysOf(context) };
}

export type Identity = Awaited<ReturnType<typeof startIdentity>>;
