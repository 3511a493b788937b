// `npm run train`: simulates cities, fits the detector to most of them, sets its threshold on the rest, and writes
// the model file. The same seed gives the same file.
import { writeFile } from 'node:fs/promises';
import type { BoostedTrees, DetectorModel } from '@traffic/core/detection';
import { seededRandom } from '@traffic/core/random';
import { InvalidArgumentError, program } from 'commander';
import { chooseThreshold } from './evaluate';
import { examplesOf, type Example } from './examples';
import { fitModel, fitPilot } from './fit';
import { labelCity, play, type LabelledCity } from './playback';
import { inventProvider } from './probes';
import { simulatedCity } from './simulation/city';

const HELD_OUT_EVERY = 5;

const atLeast = (least: number) => (text: string) => {
  if (!/^\d+$/.test(text) || Number(text) < least) throw new InvalidArgumentError(`Give a whole number from ${least}.`);
  return Number(text);
};

const options = program
  .name('npm run train --')
  .option('--seed <number>', 'the first city, and every later draw', atLeast(0), 1)
  .option('--cities <count>', 'cities to simulate; every fifth is held out', atLeast(HELD_OUT_EVERY), 15)
  .option('--feeds <count>', 'probe feeds drawn from each city', atLeast(1), 8)
  .option('--cache <folder>', 'where simulated cities are kept', 'node_modules/.cache/training')
  .option('--out <file>', 'the model file', 'packages/core/src/detection/detector.model.json')
  .parse()
  .opts<{ seed: number; cities: number; feeds: number; cache: string; out: string }>();

const random = seededRandom(options.seed);
/** Spreads each city's feeds evenly from sparse to rich. */
const providerFor = (feed: number) => inventProvider((feed + random.next()) / options.feeds, random);

async function simulateCities(): Promise<LabelledCity[]> {
  const cities: LabelledCity[] = [];
  while (cities.length < options.cities) {
    console.error(`City ${cities.length + 1} of ${options.cities}`);
    cities.push(labelCity(await simulatedCity(options.seed + cities.length, options.cache)));
  }
  return cities;
}

function drawExamples(cities: LabelledCity[]): Example[] {
  const examples: Example[] = [];
  let pilot: BoostedTrees | undefined;
  for (let round = 0; round < options.feeds; round++) {
    const drawn = cities.flatMap((city, index) => {
      const moments = play(
        city,
        providerFor((round + index) % options.feeds),
        { warm: random.chance(0.65), squeezed: true },
        random,
      );
      return [...examplesOf(moments, pilot, random)];
    });
    pilot ??= fitPilot(drawn, random);
    for (const example of drawn) examples.push(example);
    console.error(`Feed ${round + 1} of ${options.feeds}: ${examples.length} examples`);
  }
  return examples;
}

const cities = await simulateCities();
const isHeldOut = (_: LabelledCity, index: number) => (index + 1) % HELD_OUT_EVERY === 0;
const trees = fitModel(drawExamples(cities.filter((city, index) => !isHeldOut(city, index))), random);
console.error('Fitted the trees');
const threshold = chooseThreshold(trees, cities.filter(isHeldOut), options.feeds, seededRandom(options.seed + 1));
await writeFile(options.out, JSON.stringify({ threshold, ...trees } satisfies DetectorModel) + '\n');
console.log(`Wrote ${options.out} with the threshold ${threshold}`);
