// npm runs this before packing, when installing from a git address, and after every install in a checkout.
import { resolve, sep } from 'node:path';
import { buildCommand } from './build-command.js';
import { root } from './checkout.js';

const { npm_command: command, INIT_CWD: startedIn = root } = process.env;
const isCheckoutInstall = command !== 'pack' && (resolve(startedIn) + sep).startsWith(resolve(root) + sep);

// A checkout builds when it is first run, so that an install stays quick.
if (!isCheckoutInstall) await buildCommand({ withConsole: true });
