// The cheap pass over every segment, which picks the few that are worth the model's time.
import { segmentsAfter } from '../graph';
import { surpriseOf, type Scene } from './scene';
import { isUTurn } from './surroundings';

const WINDOW_MIN = 12;
/** A candidate was this slow in its newest reading, which is from this minute or the one before. */
const SLOW_SHARE = 0.8;
const MIN_SCORE = 1.7;
const STANDING_SHARE = 0.25;
/** Bounds the minute's work in a very large city. The most surprising are kept. */
const MAX_CANDIDATES = 1000;
const BODIES_PER_HEAD = 10;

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

function mostSurprising(candidates: Candidate[], count: number): Candidate[] {
  if (candidates.length <= count) return candidates;
  const cut = Float32Array.from(candidates.map(({ score }) => score)).sort()[candidates.length - count]!;
  const kept = candidates.filter(({ score }) => Math.fround(score) >= cut);
  return kept.sort((a, b) => b.score - a.score).slice(0, count);
}

export function screen(scene: Scene): Candidate[] {
  const { graph } = scene;
  const [newest, before] = scene.frames.filter(({ minute }) => minute >= scene.minute - 1);
  if (!newest) return [];
  const candidates: Candidate[] = [];
  const standing = new Uint8Array(graph.segmentCount);
  for (let segment = 0; segment < graph.segmentCount; segment++) {
    const frame = newest.probes[segment] ? newest : before;
    if (!frame?.probes[segment]) continue;
    const expectedKmh = scene.expectedKmh(segment);
    if (frame.speedKmh[segment]! >= SLOW_SHARE * expectedKmh) continue;
    const score = scoreOf(scene, segment, expectedKmh);
    if (score < MIN_SCORE) continue;
    candidates.push({ segment, score });
    if (frame.speedKmh[segment]! < STANDING_SHARE * expectedKmh) standing[segment] = 1;
  }
  // Behind standing traffic a segment is the body of a queue, and only the head can tell its cause.
  const couldBeHead = ({ segment }: Candidate) =>
    !segmentsAfter(graph, segment).some((next) => standing[next] && !isUTurn(graph, segment, next));
  return mostSurprising(
    mostSurprising(candidates, BODIES_PER_HEAD * MAX_CANDIDATES).filter(couldBeHead),
    MAX_CANDIDATES,
  );
}
