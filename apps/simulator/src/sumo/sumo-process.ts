// Starts `sumo` on a config and connects to it.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect, createServer, type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { Refusal } from '@traffic/core/text';
import { messages } from './messages';
import { TraciClient } from './traci-client';

const DEBIAN_SUMO_HOME = '/usr/share/sumo';

export interface SumoProcess {
  traci: TraciClient;
  /** Settles when SUMO has exited: with its complaint if it failed. */
  exited: Promise<Refusal | null>;
  kill(): void;
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

export async function startSumo(configFile: string, options: string[]): Promise<SumoProcess> {
  const port = await freePort();
  // Without SUMO_HOME it would fetch its XML schemas from the web.
  const home = process.env.SUMO_HOME ?? (existsSync(DEBIAN_SUMO_HOME) ? DEBIAN_SUMO_HOME : undefined);
  const child = spawn('sumo', ['-c', configFile, '--remote-port', String(port), ...options], {
    env: { ...process.env, SUMO_HOME: home },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let complaints = '';
  child.stderr.on('data', (chunk: Buffer) => (complaints = (complaints + chunk.toString()).slice(-4000)));
  let ended = false;
  const exited = once(child, 'close')
    .then(([code, signal]) => {
      const cause = /^Error: (.*)/m.exec(complaints)?.[1] ?? `exit ${code ?? signal}`;
      return code === 0 ? null : new Refusal('invalid', messages.stopped(cause));
    })
    .catch(() => new Refusal('unavailable', messages.notInstalled))
    .finally(() => (ended = true));

  while (!ended) {
    const socket = connect(port, '127.0.0.1');
    const connected = await once(socket, 'connect').catch(() => null);
    if (connected) return { traci: new TraciClient(socket), exited, kill: () => child.kill() };
    await setTimeout(25);
  }
  throw (await exited) ?? new Refusal('invalid', messages.stopped('exit 0'));
}
