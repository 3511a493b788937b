// `traffic network inspect`: what an import would make, storing nothing.
import { readFile, stat } from 'node:fs/promises';
import { totalsOf } from '@traffic/core/network';
import { readNetworkFile, refuseOversizedFile } from '@traffic/server/modules/network';
import type { Command } from 'commander';

async function inspect(path: string, { json }: { json?: boolean }): Promise<void> {
  refuseOversizedFile((await stat(path)).size);
  const network = await readNetworkFile(await readFile(path));
  const { segments, lengthKm } = totalsOf(network.graph);
  const junctions = network.junctions.length;
  const warnings = network.warnings.map(({ en }) => en);
  if (json) return console.log(JSON.stringify({ segments, lengthKm, junctions, warnings }));
  console.log(
    `Segments   ${segments}\nLength     ${lengthKm.toFixed(1)} km, counting each direction\nJunctions  ${junctions}`,
  );
  for (const warning of warnings) console.log(`Warning    ${warning}`);
}

export function addNetworkCommand(program: Command): void {
  program
    .command('network')
    .description('work with road network files')
    .command('inspect')
    .description('show what an import would make, storing nothing')
    .argument('<file>', '.osm.pbf, .osm, .osm.gz, Overpass JSON or GeoJSON')
    .option('--json', 'print the result as JSON')
    .action(inspect);
}
