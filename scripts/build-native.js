// Exports the iOS and Android bundles, which catches an import that only the web accepts.
import { consoleFolder, expoEnv } from './build-console.js';
import { installPackages, runTool } from './checkout.js';

installPackages();
// The bytecode compiler is not shipped for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
runTool(['expo', 'export', '--platform', 'ios', '--platform', 'android', '--output-dir', '.expo/native', ...bytecode], {
  cwd: consoleFolder,
  env: expoEnv,
});
