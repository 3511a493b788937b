// A PostgreSQL server of the test's own, on loopback, from Debian's package.
import { execFile } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import { chmod, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './free-port';

const DEBIAN_HOME = '/usr/lib/postgresql';

function runTool(name: string, args: string[]) {
  const newest = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort().at(-1) : undefined;
  const tool = newest ? join(DEBIAN_HOME, newest, 'bin', name) : name;
  // PostgreSQL refuses to run as root.
  const [command, ...rest] = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--', tool] : [tool];
  return promisify(execFile)(command!, [...rest, ...args], { cwd: tmpdir() });
}

export async function startPostgres() {
  const folder = await mkdtemp(join(tmpdir(), 'traffic-postgres-'));
  await chmod(folder, 0o777);
  const data = join(folder, 'data');
  const port = await freePort();
  const urlOf = (user: string, database: string) => `postgres://${user}@127.0.0.1:${port}/${database}`;
  const options = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1`;
  const resume = () => runTool('pg_ctl', ['start', '-w', '-D', data, '-l', join(folder, 'log'), '-o', options]);
  const halt = () => runTool('pg_ctl', ['stop', '-w', '-D', data, '-m', 'immediate']);

  async function asAdmin(statement: string): Promise<void> {
    const client = new pg.Client(urlOf('postgres', 'postgres'));
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }

  await runTool('initdb', ['-D', data, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync']);
  await resume();
  // No superuser, as in the deployment guide.
  await asAdmin('CREATE ROLE traffic LOGIN CREATEROLE');
  let databases = 0;

  return {
    /** An empty database; returns its DATABASE_URL. */
    async newDatabase(): Promise<string> {
      const name = `traffic_${++databases}`;
      await asAdmin(`CREATE DATABASE ${name} OWNER traffic`);
      return urlOf('traffic', name);
    },
    halt,
    resume,
    async stop(): Promise<void> {
      await halt().catch(() => {});
      await rm(folder, { recursive: true, force: true });
    },
  };
}
