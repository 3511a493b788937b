import { callerFor } from '@traffic/contract/client';
import { API_PREFIX } from '@traffic/contract/endpoint';
import { auditEndpoints, keyEndpoints, sessionEndpoints, userEndpoints } from '@traffic/contract/identity';
import { junctionChannel } from '@traffic/contract/junctions';
import { priorityChannel } from '@traffic/contract/priority';
import { channelKey, STREAM_UNAUTHENTICATED } from '@traffic/contract/stream';
import { resetAccount } from '@traffic/server/modules/identity';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { openStream } from '../support/stream';
import { PASSWORD, startStandIn } from '../support/stand-in';

let standIn, city;
beforeAll(async () => void (standIn = await startStandIn()));
beforeEach(async () => void (city = await standIn.addTenant()));
afterAll(() => standIn.close());

const signIn = (email, password = PASSWORD) => city.anyone(sessionEndpoints.signIn, { body: { email, password } });
const update = (caller, user, body) => caller(userEndpoints.update, { params: { id: user.id }, body });

test('an e-mail is matched whatever its case and stray spaces, and no secret comes back', async () => {
  const { user, tenant } = await signIn(`  ${city.operator.email.toUpperCase()} `);
  expect(user).toEqual({ ...city.operator.user, role: 'operator', tenantId: tenant.id });
  expect(Object.keys(user)).not.toContain('passwordHash');
});

test('a wrong password and an unknown e-mail get the same answer', async () => {
  const refusal = { status: 401, message: 'Wrong e-mail or password' };
  await expect(signIn(city.operator.email, 'not the password')).rejects.toMatchObject(refusal);
  await expect(signIn('nobody@example.org')).rejects.toMatchObject(refusal);
});

test('ten wrong passwords pause that account from that address only', async () => {
  for (let tries = 0; tries < 10; tries++) await signIn(city.operator.email, 'wrong').catch(() => {});
  await expect(signIn(city.operator.email)).rejects.toMatchObject({ status: 429 });
  await expect(signIn(city.planner.email)).resolves.toHaveProperty('token');
});

test('guesses sent all at once get no more tries', async () => {
  const guess = () => signIn(city.operator.email, 'wrong').catch(({ status }) => status);
  const statuses = await Promise.all(Array.from({ length: 20 }, guess));
  expect(statuses.filter((status) => status === 401)).toHaveLength(10);
});

test('a user with no tenant is told so, and can be invited again', async () => {
  await city.supervisor(userEndpoints.unassign, { params: { id: city.planner.user.id } });
  await expect(signIn(city.planner.email)).rejects.toThrow('Account not assigned — contact your supervisor');
  const body = { email: city.planner.email, displayName: 'Back Again', role: 'operator' };
  await expect(city.supervisor(userEndpoints.invite, { body })).resolves.toHaveProperty('user.role', 'operator');
  await expect(standIn.supervisor(userEndpoints.invite, { body })).rejects.toMatchObject({ status: 409 });
});

test('a code works once, however it is typed, and expires', async () => {
  const issue = () => city.supervisor(userEndpoints.issueCode, { params: { id: city.operator.user.id } });
  const redeem = (code) => city.anyone(sessionEndpoints.redeemCode, { body: { code, password: 'another long one' } });
  const { code } = await issue();
  await expect(city.operator(sessionEndpoints.account)).rejects.toMatchObject({ status: 401 });
  await redeem(code.toLowerCase().replaceAll('-', ' '));
  await expect(redeem(code)).rejects.toMatchObject({ problem: { field: 'code' } });

  const late = await issue();
  const { context } = await city.inside();
  await context.transaction((tx) =>
    tx.execute(`UPDATE users SET code_expires_at = code_expires_at - interval '7 days'`),
  );
  await expect(redeem(late.code)).rejects.toMatchObject({ status: 400 });
});

test('a key in place of a token, and a body that is not JSON, are each named as the cause', async () => {
  await expect(city.feed(sessionEndpoints.account)).rejects.toMatchObject({
    status: 401,
    message: expect.stringContaining('not a key'),
  });
  const asXml = await fetch(city.url + API_PREFIX + sessionEndpoints.signIn.path, {
    method: 'POST',
    headers: { 'content-type': 'application/xml' },
    body: '{}',
  });
  expect(await asXml.json()).toMatchObject({ code: 'invalid', message: expect.stringContaining('application/json') });
});

test('deactivation ends sessions and open streams at once', async () => {
  const stream = await openStream(city.url, city.operator.token);
  await update(city.supervisor, city.operator.user, { active: false });
  expect(await stream.closed).toBe(STREAM_UNAUTHENTICATED);
  await expect(city.operator(sessionEndpoints.account)).rejects.toMatchObject({ status: 401 });
  await expect(signIn(city.operator.email)).rejects.toMatchObject({ status: 403 });
});

test('a reset from the command line ends sessions and streams within a minute', async () => {
  const stream = await openStream(city.url, city.supervisor.token);
  const { context } = await city.inside();
  await context.transaction((tx) => resetAccount(tx, city.supervisor.email, city.clock.now()));
  await city.clock.advance(60_000);
  expect(await stream.closed).toBe(STREAM_UNAUTHENTICATED);
  await expect(city.supervisor(sessionEndpoints.account)).rejects.toMatchObject({ status: 401 });
});

test('a role change takes effect on the next call, and is audited', async () => {
  await expect(city.operator(userEndpoints.list)).rejects.toMatchObject({ status: 403 });
  await update(city.supervisor, city.operator.user, { role: 'supervisor' });
  expect(await city.operator(userEndpoints.list)).toHaveLength(3);
  const { items } = await city.operator(auditEndpoints.list, { query: { limit: 1 } });
  expect(items).toMatchObject([{ action: 'user.updated', userName: 'Test Supervisor' }]);
});

test('a stream follows emergency vehicles only while its user is in the control room', async () => {
  const { context } = await city.inside();
  const stream = await openStream(city.url, city.planner.token);
  stream.watch(channelKey(priorityChannel), channelKey(junctionChannel));
  let round = 0;
  async function channelsHeard() {
    const data = ++round;
    const heard = () => new Set(stream.messages.filter((sent) => sent.data === data).map(({ channel }) => channel));
    await expect
      .poll(() => {
        for (const channel of [priorityChannel, junctionChannel]) context.stream.push(channel, '', () => data);
        return heard().has('junction:');
      })
      .toBe(true);
    return [...heard()].sort();
  }

  expect(await channelsHeard()).toEqual(['junction:']);
  await update(city.supervisor, city.planner.user, { role: 'operator' });
  expect(await channelsHeard()).toEqual(['junction:', 'priority:']);
  await update(city.supervisor, city.planner.user, { role: 'planner' });
  expect(await channelsHeard()).toEqual(['junction:']);
  stream.socket.close();
});

test('the last supervisor stays, even when two remove each other at once', async () => {
  await expect(update(city.supervisor, city.supervisor.user, { active: false })).rejects.toThrow('last supervisor');
  const second = await city.addUser('supervisor');
  const outcomes = await Promise.allSettled([
    update(city.supervisor, second.user, { role: 'planner' }),
    update(second, city.supervisor.user, { role: 'planner' }),
  ]);
  expect(outcomes.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('changing a password signs out the other devices only', async () => {
  const other = callerFor({ serverUrl: city.url, token: (await signIn(city.operator.email)).token });
  const body = { currentPassword: PASSWORD, password: 'a brand new password' };
  await city.operator(sessionEndpoints.changePassword, { body });
  await expect(other(sessionEndpoints.account)).rejects.toMatchObject({ status: 401 });
  await expect(city.operator(sessionEndpoints.account)).resolves.toHaveProperty('user.id', city.operator.user.id);
});

test('guessing the current password in an open session is paused', async () => {
  const change = (currentPassword) =>
    city.operator(sessionEndpoints.changePassword, { body: { currentPassword, password: 'a brand new password' } });
  for (let guess = 0; guess < 10; guess++)
    await expect(change(`guess ${guess}`)).rejects.toMatchObject({ status: 400 });
  await expect(change(PASSWORD)).rejects.toMatchObject({ status: 429 });
});

test('a password can be changed while the only supervisor is locked out', async () => {
  const { context } = await city.inside();
  await context.transaction((tx) => resetAccount(tx, city.supervisor.email, city.clock.now()));
  const body = { currentPassword: PASSWORD, password: 'a brand new password' };
  await city.operator(sessionEndpoints.changePassword, { body });
  await expect(signIn(city.operator.email, body.password)).resolves.toHaveProperty('token');
});

test('the push token is stored, and signing out ends that session and its stream only', async () => {
  const { token } = await signIn(city.operator.email);
  const [phone, stream] = [callerFor({ serverUrl: city.url, token }), await openStream(city.url, token)];
  await phone(sessionEndpoints.setPushToken, { body: { pushToken: 'phone-1' } });
  const { context } = await city.inside();
  expect(await context.transaction((tx) => tx.execute(`SELECT id FROM users WHERE push_token = 'phone-1'`))).toEqual([
    { id: city.operator.user.id },
  ]);

  await phone(sessionEndpoints.signOut);
  expect(await stream.closed).toBe(STREAM_UNAUTHENTICATED);
  await expect(phone(sessionEndpoints.account)).rejects.toMatchObject({ status: 401 });
  await expect(city.operator(sessionEndpoints.account)).resolves.toHaveProperty('user');
});

test('a repeated idempotency key does nothing twice', async () => {
  const issue = (name) =>
    city.supervisor(keyEndpoints.issue, { body: { kind: 'feed', name } }, { idempotencyKey: 'k' });
  const [first, second] = await Promise.all([issue('Provider'), issue('Provider')]);
  expect(second).toEqual(first);
  expect(await city.supervisor(keyEndpoints.list)).toHaveLength(3);
  await expect(issue('Another')).rejects.toMatchObject({ status: 409 });
});

test('a refusal names the field, in the caller’s language', async () => {
  const inTurkish = callerFor({ serverUrl: city.url, token: city.supervisor.token, language: 'tr-TR' });
  const body = { email: 'not an address', displayName: 'Someone', role: 'planner' };
  await expect(inTurkish(userEndpoints.invite, { body })).rejects.toMatchObject({
    problem: { field: 'email', message: expect.stringContaining('Geçersiz') },
  });
});
