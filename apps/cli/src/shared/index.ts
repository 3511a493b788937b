// What several commands have in common.
import { InvalidArgumentError, Option } from 'commander';
import { fileURLToPath } from 'node:url';
import type { z } from 'zod';

/** The build puts the web console beside the bundle. */
export const consoleDir = fileURLToPath(new URL('./console', import.meta.url));

/** Checks an option's value with a schema of the contract. */
export const parsedBy =
  <Value>(schema: z.ZodType<Value>) =>
  (text: string): Value => {
    const parsed = schema.safeParse(text);
    if (!parsed.success) throw new InvalidArgumentError(parsed.error.issues[0]!.message);
    return parsed.data;
  };

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535) throw new InvalidArgumentError('A port is from 0 to 65535.');
  return Number(text);
}

export const portOption = () => new Option('--port <number>', 'HTTP port').argParser(parsePort).default(8080);
export const hostOption = () => new Option('--host <address>', 'address to listen on').default('127.0.0.1');
export const dataOption = (folder = '.data/server') =>
  new Option('--data <folder>', 'where the embedded database is kept').default(folder);

const SHUTDOWN_PATIENCE_MS = 30_000;

/** Runs `stop` once on Ctrl-C or a service manager's signal, then exits. */
export function stopOnSignal(stop: () => Promise<unknown>): void {
  let stopping = false;
  const shutDown = () => {
    // npm passes a terminal's signal on, so the same one often arrives twice.
    if (stopping) return;
    stopping = true;
    setTimeout(() => process.exit(1), SHUTDOWN_PATIENCE_MS);
    void stop().then(
      () => process.exit(0),
      (error: Error) => {
        console.error(`The shutdown was not clean: ${error.message}`);
        process.exit(1);
      },
    );
  };
  process.on('SIGINT', shutDown).on('SIGTERM', shutDown).on('SIGHUP', shutDown);
  // `npm start` runs this through a shell, which dies of a SIGTERM without passing it on.
  const parent = process.ppid;
  if (process.env.npm_lifecycle_script?.includes('bin/traffic.js'))
    setInterval(() => process.ppid !== parent && shutDown(), 500).unref();
}
