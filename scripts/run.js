// Runs a TypeScript file of this repository: node scripts/run.js FILE [ARGUMENTS]
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { installPackages, root } from './checkout.js';

installPackages();
(await import('tsx/esm/api')).register();
const [file] = process.argv.splice(2, 1);
await import(pathToFileURL(join(root, file)).href);
