// One invented city and its simulated mornings, kept on disk because SUMO takes minutes for each.
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import { seededRandom, type Random } from '@traffic/core/random';
import { DAY_SEC, simulateDay, type Day } from './day';
import { inventDemand, type Demand } from './demand';
import { inventLayout, type Layout } from './layout';
import { buildSumoNetwork, type SumoStreet } from './sumo-network';

export interface City {
  layout: Layout;
  network: SumoStreet[];
  demand: Demand;
  habits: ReturnType<typeof inventHabits>;
}

export interface SimulatedCity extends City {
  days: Day[];
}

const INCIDENTS_BY_DAY = [0, 0, 9, 9, 9, 9];

const inventHabits = (random: Random) => ({
  peakSec: DAY_SEC * random.between(0.4, 0.65),
  peakWidthSec: random.between(1200, 2400),
  offPeakShare: random.between(0.3, 0.65),
  lorryShare: random.between(0, 0.1),
  /** Drivers' wanted speed over the limit. */
  pace: random.between(0.85, 1.1),
  headwaySec: random.between(1, 1.3),
  reroutingShare: random.between(0.1, 0.55),
  /** How long the first driver in a standing queue waits before finding a way out. */
  patienceSec: Math.round(random.between(135, 260)),
  manners: { sigma: random.between(0.3, 0.6), impatience: random.between(0, 0.6), lcAssertive: random.between(1, 2) },
});

export async function simulatedCity(seed: number, cacheFolder: string): Promise<SimulatedCity> {
  const file = join(cacheFolder, `city-${seed}.bin`);
  if (existsSync(file)) return deserialize(await readFile(file)) as SimulatedCity;

  await mkdir(cacheFolder, { recursive: true });
  const folder = await mkdtemp(join(cacheFolder, 'sumo-'));
  try {
    const random = seededRandom(seed);
    const layout = inventLayout(random);
    const network = await buildSumoNetwork(layout, folder, random);
    const city = { layout, network, demand: inventDemand(layout, network, random), habits: inventHabits(random) };
    const days: Day[] = [];
    for (const incidents of INCIDENTS_BY_DAY) days.push(await simulateDay(city, incidents, folder, random));
    await writeFile(join(folder, 'city.bin'), serialize({ ...city, days }));
    await rename(join(folder, 'city.bin'), file);
    return { ...city, days };
  } finally {
    await rm(folder, { recursive: true });
  }
}
