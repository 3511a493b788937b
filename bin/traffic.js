#!/usr/bin/env node
// Runs the bundle. In a checkout it first installs and builds whatever is missing or out of date.
import { existsSync } from 'node:fs';

const builder = new URL('../scripts/build-command.js', import.meta.url);
if (existsSync(builder)) {
  const withConsole = ['demo', 'serve'].includes(process.argv[2]) && !process.argv.includes('--help');
  await (await import(builder.href)).buildCommand({ withConsole });
}
await import('../dist/main.js');
