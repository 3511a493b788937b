// The cheap pass over every segment, which picks the few that are worth the model's time.
import { surpriseOf, type Scene } from './scene';

const WINDOW_MIN = 12;
/** A candidate was this slow in its newest reading, which is from this minute or the one before. */
const SLOW_SHARE = 0.8;
const MIN_SCORE = 1.7;
/** Bounds the minute's work in a very large city. The most surprising are kept. */
const MAX_CANDIDATES = 5000;

/** The strongest run of slow readings that ends now, in standard errors. */
function scoreOf(scene: Scene, segment: number, expectedKmh: number): number {
  const spreadKmh = scene.spreadKmh(segment, expectedKmh);
  let sum = 0;
  let readings = 0;
  let best = 0;
  for (const { minute, probes, speedKmh } of scene.frames) {
    if (minute <= scene.minute - WINDOW_MIN) break;
    if (probes[segment] === 0) continue;
    sum += surpriseOf(speedKmh[segment]!, expectedKmh, spreadKmh);
    best = Math.max(best, sum / Math.sqrt(++readings));
  }
  return best;
}

export interface Candidate {
  segment: number;
  score: number;
}

export function screen(scene: Scene): Candidate[] {
  const [newest, before] = scene.frames.filter(({ minute }) => minute >= scene.minute - 1);
  if (!newest) return [];
  const candidates: Candidate[] = [];
  for (let segment = 0; segment < scene.graph.segmentCount; segment++) {
    const frame = newest.probes[segment] ? newest : before;
    if (!frame?.probes[segment]) continue;
    const expectedKmh = scene.expectedKmh(segment);
    if (frame.speedKmh[segment]! >= SLOW_SHARE * expectedKmh) continue;
    const score = scoreOf(scene, segment, expectedKmh);
    if (score >= MIN_SCORE) candidates.push({ segment, score });
  }
  if (candidates.length <= MAX_CANDIDATES) return candidates;
  const cut = Float64Array.from(candidates, ({ score }) => score)
    .sort()
    .at(-MAX_CANDIDATES)!;
  const above = candidates.filter(({ score }) => score > cut);
  return above.concat(candidates.filter(({ score }) => score === cut).slice(0, MAX_CANDIDATES - above.length));
}
