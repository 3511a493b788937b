// Bundles the `traffic` command and each of its workers, flat in dist/, unless their sources are unchanged.
import { closeSync, cpSync, mkdirSync, openSync } from 'node:fs';
import { basename, join } from 'node:path';
import { buildConsole, consoleFolder } from './build-console.js';
import { filesIn, installPackages, root, whenChanged } from './checkout.js';

const dist = join(root, 'dist');

async function bundle(sources) {
  console.error('Building the command…');
  const { build } = await import('tsdown');
  const workers = sources.filter((file) => file.endsWith('.worker.ts')).map((file) => [basename(file, '.ts'), file]);
  await build({
    config: false,
    cwd: root,
    entry: { main: 'apps/cli/src/main.ts', ...Object.fromEntries(workers) },
    platform: 'node',
    target: 'node20',
    fixedExtension: false,
    dts: false,
    // A running server may still load a chunk of the build before.
    clean: false,
    // All but the root package's dependencies, which carry native code or files of their own.
    deps: { onlyBundle: false },
    logLevel: 'error',
  });
  cpSync(join(root, 'apps/server/migrations'), join(dist, 'migrations'), { recursive: true });
}

export async function buildCommand({ withConsole }) {
  installPackages();
  mkdirSync(dist, { recursive: true });
  // Several commands started together must not build over each other.
  const lock = openSync(join(dist, '.lock'), 'a+');
  await (await import('fs-native-extensions')).waitForLock(lock);

  const sources = ['apps/cli', 'apps/server', 'apps/simulator', 'packages'].flatMap((folder) =>
    filesIn(join(root, folder)),
  );
  await whenChanged(join(dist, '.built-from'), [...sources, join(root, 'package-lock.json')], () => bundle(sources));
  if (withConsole) {
    await buildConsole();
    const built = join(consoleFolder, 'dist');
    const copy = () => cpSync(built, join(dist, 'console'), { recursive: true });
    await whenChanged(join(dist, '.console-from'), [join(built, '.built-from')], copy);
  }
  closeSync(lock);
}
