// Finds a request's tenant and caller, before any of its body is read.
import { mayCall, type Endpoint } from '@traffic/contract/endpoint';
import { Refusal } from '@traffic/core/text';
import type { FastifyRequest } from 'fastify';
import { messages } from '../messages';
import { tenantOfSecret } from '../secrets';
import type { Cities, RunningCity } from '../tenancy/cities';
import type { Ownership } from '../tenancy/ownership';
import type { Actor, KeyHolder } from './routes';

export interface Gate<City> {
  cities: Cities<City>;
  ownerUrlOf: Ownership['ownerUrlOf'];
  actorOf(city: City, token: string): Promise<Actor | undefined>;
  keyHolderOf(city: City, secret: string): KeyHolder | undefined;
}

export type Admission<City> = RunningCity<City> & { actor?: Actor; key?: KeyHolder };

/** Set on a request passed to the tenant's owner, so that two processes never pass one back and forth. */
export const FORWARDED_HEADER = 'x-traffic-forwarded';

/** The running city, its owner's address, or nothing for an unknown tenant. */
export async function locate<City>(gate: Gate<City>, tenantId: string | undefined, request: FastifyRequest) {
  if (tenantId === undefined) return undefined;
  const running = gate.cities.get(tenantId);
  if (running) return running;
  const ownerUrl = gate.ownerUrlOf(tenantId);
  if (ownerUrl === undefined) return undefined;
  if (ownerUrl === null || request.headers[FORWARDED_HEADER]) throw new Refusal('unavailable', messages.changingOwner);
  return ownerUrl;
}

function secretOf(request: FastifyRequest, { keyInQuery = [] }: Endpoint): string {
  const bearer = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const query = request.query as Record<string, unknown>;
  return bearer ?? keyInQuery.map((name) => String(query[name])).find(tenantOfSecret) ?? '';
}

/** Returns the owner's address when the request has to go there. */
export async function admit<City>(
  gate: Gate<City>,
  declared: Endpoint,
  request: FastifyRequest,
): Promise<Admission<City> | string> {
  const { access } = declared;
  if (access === 'public') {
    const place = await locate(gate, (request.params as { tenantId?: string }).tenantId, request);
    if (!place) throw new Refusal('not_found', messages.noSuchAddress);
    return place;
  }

  const secret = secretOf(request, declared);
  const place = await locate(gate, tenantOfSecret(secret), request);
  if (typeof place === 'string') return place;
  if ('key' in access) {
    const key = place && gate.keyHolderOf(place.city, secret);
    if (!place || key?.kind !== access.key) throw new Refusal('unauthenticated', messages.badKey);
    return { ...place, key };
  }
  const actor = place && (await gate.actorOf(place.city, secret));
  if (!place || !actor) {
    const isKey = place && gate.keyHolderOf(place.city, secret);
    throw new Refusal('unauthenticated', isKey ? messages.keyForUser : messages.signInAgain);
  }
  if (!mayCall(actor.role, declared)) throw new Refusal('forbidden', messages.notAllowed);
  return { ...place, actor };
}
