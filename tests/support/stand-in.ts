// The stand-in backend: the real routes on an in-memory database, with a settable clock and one signed-in city.
import { callerFor } from '@traffic/contract/client';
import { keyEndpoints, sessionEndpoints, userEndpoints } from '@traffic/contract/identity';
import { startServer, type RunningServer, type ServerOptions } from '@traffic/server';
import { settableClock } from '@traffic/server/platform';
import { randomUUID } from 'node:crypto';
import { startPostgres } from './postgres';

export const PASSWORD = 'correct horse battery';

const DISPLAY_NAMES = { supervisor: 'Test Supervisor', operator: 'Test Operator', planner: 'Test Planner' };

/** Signs up the three roles and issues the two keys of a tenant that has just been created. */
export async function staffTenant(serverUrl: string, supervisorCode: string) {
  const anyone = callerFor({ serverUrl });
  async function accept(code: string, displayName: string) {
    const body = { code, displayName, password: PASSWORD };
    const { token, user, tenant } = await anyone(sessionEndpoints.redeemCode, { body });
    return Object.assign(callerFor({ serverUrl, token }), { token, user, tenant, email: user.email });
  }
  const supervisor = await accept(supervisorCode, DISPLAY_NAMES.supervisor);

  async function addUser(role: keyof typeof DISPLAY_NAMES, displayName = DISPLAY_NAMES[role]) {
    const body = { email: `${role}-${randomUUID().slice(0, 8)}@example.org`, displayName, role };
    return accept((await supervisor(userEndpoints.invite, { body })).code, displayName);
  }
  async function addKey(kind: 'feed' | 'detector') {
    const { secret } = await supervisor(keyEndpoints.issue, { body: { kind, name: `Test ${kind}` } });
    return Object.assign(callerFor({ serverUrl, token: secret }), { token: secret });
  }

  return {
    tenant: supervisor.tenant,
    anyone,
    supervisor,
    operator: await addUser('operator'),
    planner: await addUser('planner'),
    feed: await addKey('feed'),
    detector: await addKey('detector'),
    addUser,
  };
}

export async function addTenant(server: RunningServer, name = 'Test City', timezone = 'Europe/Istanbul') {
  const supervisorEmail = `supervisor-${randomUUID().slice(0, 8)}@example.org`;
  const { code } = await server.createTenant({ name, timezone, supervisorEmail });
  return staffTenant(server.url, code);
}

export interface StandInOptions extends Partial<Omit<ServerOptions, 'clock'>> {
  startMs?: number;
  /** Real time passes too, as a browser needs. Otherwise only `clock.advance` moves it. */
  flowing?: boolean;
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;

/**
 * Each caller is a typed function: `await standIn.operator(incidentEndpoints.list, { query })`. Starting takes a few
 * seconds, so share one in a file and give each test a city of its own with `addTenant()`.
 */
export async function startStandIn({ startMs, flowing, environment, ...options }: StandInOptions = {}) {
  const clock = settableClock({ startMs, flowing });
  const postgres = process.env.TRAFFIC_TEST_ON_POSTGRES ? await startPostgres() : undefined;
  const database = postgres && { DATABASE_URL: await postgres.newDatabase() };
  const launch = (more: Partial<ServerOptions>) =>
    startServer({
      purpose: 'real',
      ...options,
      ...more,
      clock,
      environment: { TRAFFIC_LOG_LEVEL: 'error', ...database, ...environment, ...more.environment },
    });
  let server = await launch({});
  const { url, mqttUrl, rsmpPort } = server;

  async function addCity(name?: string, timezone?: string) {
    const staff = await addTenant(server, name, timezone);
    /** The modules and their context, to look behind the API. */
    const inside = () => server.cityOf(staff.tenant.id);
    return { ...staff, url, mqttUrl, rsmpPort, clock, inside };
  }

  return {
    ...(await addCity()),
    addTenant: addCity,
    /** Needs a `dataDir`. The ports stay the same, so callers and devices carry on. */
    async restart(whileDown?: () => unknown) {
      await server.close();
      await whileDown?.();
      server = await launch({
        port: Number(new URL(url).port),
        environment: { TRAFFIC_MQTT_PORT: new URL(mqttUrl).port, TRAFFIC_RSMP_PORT: rsmpPort?.toString() },
      });
    },
    close: () => server.close().finally(postgres?.stop),
  };
}

export type TestCity = Awaited<ReturnType<StandIn['addTenant']>>;
