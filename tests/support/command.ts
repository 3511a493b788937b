// The `traffic` command as a process of its own, which a test can kill or freeze.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const TRAFFIC = [process.execPath, join(ROOT, 'bin/traffic.js')];
const SERVICE_SETTINGS = { DATABASE_URL: '', MQTT_URL: '', CLICKHOUSE_URL: '' };

export function scratchFolder() {
  const path = mkdtempSync(join(tmpdir(), 'traffic-test-'));
  return { path, remove: () => rmSync(path, { recursive: true, force: true }) };
}

interface CommandOptions {
  env?: Record<string, string>;
  cwd?: string;
  program?: string[];
}

export function startCommand(args: string[], { env, cwd, program = TRAFFIC }: CommandOptions = {}) {
  const child = spawn(program[0]!, [...program.slice(1), ...args], {
    cwd,
    env: { ...process.env, ...SERVICE_SETTINGS, ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text: string) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text: string) => (output.stderr += text));
  const ended = once(child, 'close').then(([code]) => ({ code: code as number | null, ...output }));

  return {
    child,
    output,
    ended,
    async printed(pattern: RegExp): Promise<RegExpExecArray> {
      const early = ended.then(({ stderr }) => Promise.reject(new Error(`It ended first: ${stderr}`)));
      early.catch(() => {});
      while (!pattern.test(output.stdout)) await Promise.race([once(child.stdout, 'data'), early]);
      return pattern.exec(output.stdout)!;
    },
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}

export const runCommand = (args: string[], options?: CommandOptions) => startCommand(args, options).ended;

/** `traffic serve`, once it is ready. */
export async function serve(args: string[], options?: CommandOptions) {
  const command = startCommand(['serve', ...(args.includes('--port') ? [] : ['--port', '0']), ...args], options);
  const [, url, mqttUrl] = await command.printed(/Console: (\S+)\nDevices: (\S+)/);
  return { ...command, url: url!, mqttUrl: mqttUrl! };
}

/** The ids of the tenants that are running in a server process. */
export async function tenantsOf({ url }: { url: string }): Promise<string[]> {
  const metrics = await (await fetch(`${url}/metrics`)).text();
  return [...metrics.matchAll(/^traffic_devices\{tenant="(.+)"/gm)].map(([, id]) => id!);
}

/** `traffic tenant create`; returns the supervisor's invitation code. */
export async function createTenantByCommand(name: string, args: string[], options?: CommandOptions): Promise<string> {
  const supervisor = `${name.toLowerCase().replace(/\W/g, '')}@example.org`;
  const details = ['--name', name, '--timezone', 'Europe/Istanbul', '--supervisor', supervisor];
  const { stdout, stderr } = await runCommand(['tenant', 'create', ...details, ...args], options);
  const code = /code for \S+: (\S+)/.exec(stdout)?.[1];
  if (!code) throw new Error(stderr);
  return code;
}
