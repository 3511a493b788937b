// Everything that a module is given for the tenant that it serves.
import type { Tenant } from '@traffic/contract/identity';
import { tenantBroker, type Broker, type TenantBroker } from '../broker/broker';
import type { Cancel, Clock } from '../clock';
import type { Database, Tx } from '../database/database';
import type { Logger } from '../log';
import type { Metrics, metricsByTenant } from '../metrics';
import type { RsmpSites } from '../rsmp/listener';
import type { Settings } from '../settings';
import { tenantStream, type TenantStream } from './tenant-stream';

export interface TenantContext {
  tenant: Tenant;
  /** Rises each time that a process takes the tenant over. Commands carry it, and devices refuse a lower one. */
  epoch: number;
  /** False once another process may have taken over. Nothing may be sent to a device then. */
  holdsLease(): boolean;
  settings: Settings;
  clock: Clock;
  log: Logger;
  metrics: Metrics;
  stream: TenantStream;
  broker: TenantBroker;
  /** Shared by every tenant of the process, since a controller gives only its site id. */
  rsmpSites: RsmpSites;
  rsmpPort: number | undefined;
  /** Sees and writes only this tenant's rows. */
  transaction<Result>(work: (tx: Tx) => Promise<Result>, options?: { acrossTenants?: boolean }): Promise<Result>;
  /** Timers log their failures and end with the tenant. */
  after(delayMs: number, task: () => unknown): Cancel;
  /** At each whole multiple of the period, skipping any that pass while the task is still running. */
  every(periodMs: number, task: () => unknown): Cancel;
  /** Work that nobody waits for. A failure is logged, and a clean stop waits for it. */
  inBackground(task: () => unknown): void;
  /** Runs at shutdown or hand-over, highest module first, while the database and broker still work. */
  onStop(cleanUp: () => unknown): void;
}

/** What the tenants of one process share. */
export interface ProcessServices {
  settings: Settings;
  clock: Clock;
  log: Logger;
  database: Database;
  broker: Broker;
  rsmpSites: RsmpSites;
  rsmpPort: number | undefined;
  metricsFor: ReturnType<typeof metricsByTenant>;
}

export interface Lease {
  tenant: Tenant;
  epoch: number;
  isHeld(): boolean;
  /** Memory may no longer match the tables. */
  onDoubt?(): void;
}

const STOP_PATIENCE_MS = 5_000;

export async function openTenantContext(services: ProcessServices, { tenant, epoch, isHeld, onDoubt }: Lease) {
  const { settings, clock, database } = services;
  const log = services.log.child({ tenant: tenant.id });
  const stream = tenantStream();
  const { broker, link, letDevicesIn } = tenantBroker(services.broker, tenant.id, isHeld, log);
  const detachBroker = await services.broker.attach(tenant.id, link);
  const cleanUps: (() => unknown)[] = [];
  const timers = new Set<Cancel>();
  const running = new Set<Promise<unknown>>();
  let stopping = false;

  // The task starts at once, so that state which it updates is current when the caller goes on.
  function track(task: () => unknown): Promise<unknown> {
    const done = (async () => task())()
      .catch((err: unknown) => log[stopping ? 'debug' : 'error']({ err }, 'A background task failed'))
      .finally(() => running.delete(done));
    running.add(done);
    return done;
  }

  function after(delayMs: number, task: () => unknown): Cancel {
    if (stopping) return () => {};
    const cancelTimer = clock.after(delayMs, () => {
      timers.delete(cancel);
      return track(task);
    });
    const cancel = () => {
      timers.delete(cancel);
      cancelTimer();
    };
    timers.add(cancel);
    return cancel;
  }

  function every(periodMs: number, task: () => unknown): Cancel {
    let cancelled = false;
    let cancelNext: Cancel;
    const schedule = (lastDueMs: number) => {
      // A timer may fire a moment early, which must not repeat its period; a clock set back must not stall it.
      const fromMs = Math.abs(lastDueMs - clock.now()) < periodMs ? Math.max(lastDueMs, clock.now()) : clock.now();
      const dueMs = fromMs - (fromMs % periodMs) + periodMs;
      cancelNext = after(dueMs - clock.now(), async () => {
        await track(task);
        if (!cancelled) schedule(dueMs);
      });
    };
    schedule(0);
    return () => {
      cancelled = true;
      cancelNext();
    };
  }

  const settle = () =>
    Promise.race([Promise.all(running), new Promise((timeUp) => setTimeout(timeUp, STOP_PATIENCE_MS).unref())]);
  const onStop = (cleanUp: () => unknown) => void cleanUps.push(cleanUp);

  const context: TenantContext = {
    tenant,
    epoch,
    holdsLease: isHeld,
    settings,
    clock,
    log,
    metrics: services.metricsFor(tenant.id, onStop),
    stream,
    broker,
    rsmpSites: services.rsmpSites,
    rsmpPort: services.rsmpPort,
    after,
    every,
    inBackground: (task) => void track(task),
    onStop,
    async transaction(work, options) {
      const followUps: (() => unknown)[] = [];
      const additions: Pick<Tx, 'tenantId' | 'afterCommit' | 'changed'> = {
        tenantId: tenant.id,
        afterCommit: (task) => followUps.push(task),
        changed: (...topics) => followUps.push(() => stream.changed(...topics)),
      };
      const result = await database.asTenant({ tenantId: tenant.id, epoch, onDoubt, ...options }, (queries) =>
        work(Object.assign(queries, additions)),
      );
      for (const task of followUps) void track(task);
      return result;
    },
  };
  context.metrics.gauge('traffic_consoles_connected', 'Consoles with an open stream', stream.size);

  async function stop(): Promise<void> {
    stopping = true;
    for (const cancel of timers) cancel();
    await settle();
    for (const cleanUp of cleanUps.toReversed()) await track(cleanUp);
    await settle();
    stream.close();
    detachBroker();
  }
  return { context, letDevicesIn, stop };
}
