// Builds the web console, unless its sources are unchanged since the last build.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { installPackages, root, runTool, whenChanged } from './checkout.js';

export const consoleFolder = join(root, 'apps/console');
export const expoEnv = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

const NOT_SOURCE = /^(\.|node_modules$|dist$|maplibre)|\.test\./;

const sourcesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => (entry.isDirectory() ? sourcesIn(join(folder, entry.name)) : join(folder, entry.name)))
    .sort();

export function buildConsole() {
  installPackages();
  const inputs = [...sourcesIn(consoleFolder), ...sourcesIn(join(root, 'packages')), join(root, 'package-lock.json')];
  whenChanged(join(consoleFolder, 'dist/.built-from'), inputs, () => {
    console.error('Building the web console (a minute or two, and again only when it changes)…');
    runTool(['expo', 'export', '--platform', 'web'], { cwd: consoleFolder, env: expoEnv });
  });
}

if (process.argv[1] === import.meta.filename) buildConsole();
