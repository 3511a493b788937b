#!/usr/bin/env node
// An installed package runs its bundle. A checkout sets itself up and runs its sources.
import { existsSync } from 'node:fs';

if (existsSync(new URL('../scripts/checkout.js', import.meta.url))) {
  const servesConsole = ['demo', 'serve'].includes(process.argv[2]) && !process.argv.includes('--help');
  if (servesConsole) (await import('../scripts/build-console.js')).buildConsole();
  await (await import('../scripts/checkout.js')).loadTypeScript();
  await import('../apps/cli/src/main.ts');
} else {
  await import('../dist/main.js');
}
