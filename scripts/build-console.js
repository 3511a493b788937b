// Builds the web console, unless its sources are unchanged since the last build.
import { join } from 'node:path';
import { filesIn, installPackages, root, runTool, whenChanged } from './checkout.js';

export const consoleFolder = join(root, 'apps/console');
export const expoEnv = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };

export async function buildConsole() {
  installPackages();
  const inputs = [...filesIn(consoleFolder), ...filesIn(join(root, 'packages')), join(root, 'package-lock.json')];
  await whenChanged(join(consoleFolder, 'dist/.built-from'), inputs, () => {
    console.error('Building the web console (a minute or two, and again only when it changes)…');
    runTool(['expo', 'export', '--platform', 'web'], { cwd: consoleFolder, env: expoEnv });
  });
}

if (process.argv[1] === import.meta.filename) await buildConsole();
