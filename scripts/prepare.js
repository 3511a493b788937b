// npm runs this before packing, when installing from a git address, and after every install in a checkout.
import { resolve } from 'node:path';
import { buildConsole } from './build-console.js';
import { root, runTool } from './checkout.js';

const { npm_command: command, INIT_CWD: startedIn = root } = process.env;
const isCheckoutInstall = command !== 'pack' && `${resolve(startedIn)}/`.startsWith(`${resolve(root)}/`);

// A checkout runs its sources, so only a package needs the bundle.
if (!isCheckoutInstall) {
  buildConsole();
  runTool(['tsdown', '--log-level', 'warn']);
}
