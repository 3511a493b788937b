// Seeded randomness, so that every simulation and training run can be repeated.
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

export type Random = ReturnType<typeof seededRandom>;

export function seededRandom(seed: number) {
  const generator = xoroshiro128plus(seed);
  // Neighbouring seeds give nearly the same first numbers until the state has mixed.
  generator.jump();
  const next = () => uniformFloat64(generator);
  return {
    /** From 0 up to, but not including, 1. */
    next,
    between: (low: number, high: number) => low + next() * (high - low),
    below: (count: number) => Math.floor(next() * count),
    chance: (probability: number) => next() < probability,
    pick: <Item>(items: ArrayLike<Item>): Item => items[Math.floor(next() * items.length)]!,
    normal: (mean = 0, deviation = 1) =>
      mean + deviation * Math.sqrt(-2 * Math.log(1 - next())) * Math.cos(2 * Math.PI * next()),
  };
}
