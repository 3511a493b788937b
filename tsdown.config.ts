// The release bundle: the command and each worker, flat in dist/, beside the migrations and the web console.
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import { defineConfig } from 'tsdown';

const workers = ['apps/server/src', 'apps/simulator/src', 'apps/cli/src'].flatMap((folder) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.worker.ts'))
    .map((file) => [basename(file, '.ts'), join(folder, file)]),
);

export default defineConfig({
  entry: { main: 'apps/cli/src/main.ts', ...Object.fromEntries(workers) },
  platform: 'node',
  target: 'node20',
  fixedExtension: false,
  dts: false,
  // The root package's dependencies, which carry native code or files of their own, stay outside the bundle.
  deps: { onlyBundle: false },
  copy: [
    { from: 'apps/server/migrations', to: 'dist' },
    { from: 'apps/console/dist', to: 'dist', rename: 'console' },
  ],
});
