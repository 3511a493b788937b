// Runs the named test suites, after any set-up that they need: node scripts/test.js unit native acceptance services
import { installBrowser } from './browser.js';
import { buildCommand } from './build-command.js';
import { consoleFolder, expoEnv } from './build-console.js';
import { runTool } from './checkout.js';

const suites = {
  unit: (filters) => runTool(['vitest', 'run', '--project', 'unit', ...filters], { stdout: 1 }),
  services: (filters) =>
    runTool(['vitest', 'run', '--project', 'services', '--project', 'postgres', ...filters], { stdout: 1 }),
  native: (filters) => runTool(['jest', ...filters], { cwd: consoleFolder, env: expoEnv, stdout: 1 }),
  acceptance(filters) {
    installBrowser();
    runTool(['playwright', 'test', ...filters], { stdout: 1 });
  },
};

const words = process.argv.slice(2);
const isSuite = (word) => Object.hasOwn(suites, word);

await buildCommand({ withConsole: true });
for (const name of words.filter(isSuite)) suites[name](words.filter((word) => !isSuite(word)));
