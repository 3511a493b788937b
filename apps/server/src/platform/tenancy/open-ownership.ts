// Chooses how this process comes to own tenants.
import { setTimeout as sleep } from 'node:timers/promises';
import { databaseOn } from '../database/database';
import { openPostgres } from '../database/postgres';
import { cannotStart } from '../messages';
import type { Cities } from './cities';
import { LEASE_MS, livingProcesses } from './leases';
import { soleOwnership, type Ownership } from './ownership';
import { sharedOwnership } from './shared-ownership';
import type { ProcessServices } from './tenant-context';

const POLL_MS = 250;

/** A process that was just killed still counts as alive until its lease runs out. */
async function requireNoPeers({ database }: ProcessServices): Promise<void> {
  for (let waitedMs = 0; waitedMs <= LEASE_MS + POLL_MS; waitedMs += POLL_MS) {
    if ((await database.asSystem(livingProcesses)).length === 0) return;
    await sleep(POLL_MS);
  }
  throw cannotStart('Another server is using this database; several processes need a shared broker, so set MQTT_URL');
}

export async function openOwnership<City>(
  services: ProcessServices,
  cities: Cities<City>,
  processId: string,
  peerUrl: string,
): Promise<Ownership> {
  const { settings, log } = services;
  if (!settings.databaseUrl) return soleOwnership(services.database, cities, processId);
  if (!settings.mqttUrl) await requireNoPeers(services);
  const driver = openPostgres({ url: settings.databaseUrl, processId, size: 1, queryPatienceMs: LEASE_MS, log });
  return sharedOwnership({ database: databaseOn(driver), cities, processId, peerUrl, log });
}
