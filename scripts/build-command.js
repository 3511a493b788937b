// Bundles the `traffic` command and each of its workers, flat in dist/, unless their sources are unchanged.
import { closeSync, cpSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildConsole, consoleFolder } from './build-console.js';
import { filesIn, installPackages, root, whenChanged } from './checkout.js';

const dist = join(root, 'dist');

async function bundle(sources) {
  console.error('Building the command…');
  const { build } = await import('esbuild');
  const workers = sources.filter((file) => file.endsWith('.worker.ts'));
  // Files of the build before are left, since a running server may still load one.
  await build({
    entryPoints: [join(root, 'apps/cli/src/main.ts'), ...workers],
    entryNames: '[name]',
    outdir: dist,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // These carry native code or files of their own, and are installed with the package.
    external: Object.keys(JSON.parse(readFileSync(join(root, 'package.json'))).dependencies),
    // CommonJS libraries load Node's own modules with `require`.
    banner: { js: `const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);` },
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
