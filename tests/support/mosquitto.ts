// A Mosquitto of the test's own, on loopback, with the documented configuration less its TLS.
import { execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync, readFileSync, rmSync, writeFileSync, mkdtempSync } from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { freePort, untilListening } from './free-port';

export async function startMosquitto() {
  const folder = mkdtempSync(join(tmpdir(), 'traffic-mosquitto-'));
  const port = await freePort();
  const accounts = join(folder, 'dynamic-security.json');
  execFileSync('mosquitto_ctrl', ['dynsec', 'init', accounts, 'traffic', 'server-password']);
  const libraries = readdirSync('/usr/lib').find((name) => name.endsWith('-linux-gnu'))!;
  const config = readFileSync(new URL('../../docs/mosquitto.conf', import.meta.url), 'utf8')
    .replace(/^listener .*/m, `listener ${port} 127.0.0.1\nuser ${userInfo().username}`)
    .replace(/^(certfile|keyfile) .*/gm, '')
    .replace('x86_64-linux-gnu', libraries)
    .replace(/\/var\/lib\S+/, accounts);
  writeFileSync(join(folder, 'mosquitto.conf'), config);

  let broker: ChildProcess | undefined;
  async function resume(): Promise<void> {
    broker = spawn('/usr/sbin/mosquitto', ['-c', join(folder, 'mosquitto.conf')], { stdio: 'ignore' });
    await untilListening(port);
  }
  async function halt(): Promise<void> {
    if (broker?.kill('SIGKILL')) await once(broker, 'exit');
    broker = undefined;
  }
  await resume();

  return {
    url: `mqtt://traffic:server-password@127.0.0.1:${port}`,
    halt,
    resume,
    async stop(): Promise<void> {
      await halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
