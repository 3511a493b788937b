// Starts one server process, and stops it in the reverse order.
import { randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import { Registry } from 'prom-client';
import { addRoutes, startCity, type City } from './city';
import { createTenant, type NewTenant } from './modules/identity';
import { openEmbeddedBroker } from './platform/broker/embedded-broker';
import { openMosquitto } from './platform/broker/mosquitto';
import { systemClock, type Clock } from './platform/clock';
import { openDatabase } from './platform/database/open-database';
import { tenants } from './platform/database/tables';
import { createApp } from './platform/http/app';
import { serveConsole } from './platform/http/console-files';
import type { Gate } from './platform/http/gate';
import { serveOperations } from './platform/http/operations-routes';
import { routesOn } from './platform/http/register-routes';
import { serveStream } from './platform/http/stream-route';
import { explainListenError, localUrl } from './platform/listen';
import { createLog } from './platform/log';
import { metricsByTenant } from './platform/metrics';
import { openRsmpListener, type RsmpSites } from './platform/rsmp/listener';
import { readSettings, type LaunchOptions } from './platform/settings';
import { citiesIn } from './platform/tenancy/cities';
import { openOwnership } from './platform/tenancy/open-ownership';
import type { Ownership } from './platform/tenancy/ownership';

export interface ServerOptions extends LaunchOptions {
  /** Where settings are read from. Pass `process.env` to use the real one. */
  environment?: Record<string, string | undefined>;
  clock?: Clock;
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

export async function startServer({ environment = {}, clock = systemClock, ...options }: ServerOptions) {
  const settings = readSettings(options, environment);
  const log = createLog(settings.logLevel);
  const processId = randomUUID();
  const closers: (() => Promise<unknown>)[] = [];
  async function close(): Promise<void> {
    for (const closeOne of closers.splice(0).reverse()) await closeOne();
  }

  try {
    const database = await openDatabase(settings, log, processId);
    closers.push(() => database.driver.close());
    const broker = await (settings.mqttUrl ? openMosquitto(settings.mqttUrl, log) : openEmbeddedBroker(settings));
    closers.push(() => broker.close());
    const rsmpSites: RsmpSites = new Map();
    const rsmp = await openRsmpListener(settings, rsmpSites, log);
    if (rsmp) closers.push(rsmp.close);

    const registry = new Registry();
    const services = {
      settings,
      clock,
      log,
      database,
      broker,
      rsmpSites,
      rsmpPort: rsmp?.port,
      metricsFor: metricsByTenant(registry),
    };
    const cities = citiesIn(services, startCity);
    let ownership: Ownership | undefined = undefined;
    let started = false;
    const gate: Gate<City> = {
      cities,
      // Until the tenants have been read, none is unknown: a 401 now would sign every console out.
      ownerUrlOf: (tenantId) => (started ? ownership?.ownerUrlOf(tenantId) : null),
      actorOf: (city, token) => city.identity.sessions.actorOf(token),
      keyHolderOf: (city, secret) => city.identity.keys.holderOf(secret),
    };

    const app = await createApp(settings, log);
    closers.push(() => app.close());
    serveOperations(app, settings, registry, () => ({
      started,
      database: ownership?.isHealthy() ?? false,
      broker: broker.isConnected(),
    }));
    await serveConsole(app, settings.consoleDir);
    serveStream(app, gate);
    addRoutes(routesOn(app, services, gate));
    const { host, port } = settings;
    await app.listen({ host, port }).catch((error: unknown) => explainListenError(error, host, port, '--port'));
    const url = localUrl(settings.tls ? 'https' : 'http', host, (app.server.address() as AddressInfo).port);

    const owner = (ownership = await openOwnership(services, cities, processId, settings.peerUrl ?? url));
    closers.push(() => owner.stop());
    await owner.refresh();
    started = true;

    return {
      url,
      mqttUrl: broker.url,
      rsmpPort: rsmp?.port,
      close,
      listTenants: () => database.asSystem((queries) => queries.select().from(tenants)),
      /** Returns the tenant, and the code with which its first supervisor sets a password. */
      async createTenant(wanted: NewTenant) {
        const simulated = settings.purpose === 'demo';
        const created = await database.asSystem((queries) => createTenant(queries, wanted, simulated, clock.now()));
        await owner.refresh();
        return created;
      },
      /** A tenant's modules, for tests and benchmarks. */
      cityOf: async (tenantId: string) => (await cities.get(tenantId))!,
    };
  } catch (error) {
    await close();
    throw error;
  }
}
