// A floor under the model. Trees know only the traffic that they were trained on, and must not be able to stay quiet
// about a standstill that no operator could miss.
import { RECENT_MIN } from '../usual';
import { MISSING } from './band';
import type { Site } from './features';

const WINDOW_MIN = 6;
const STANDING_RATIO = 0.3;
/** Where speed is usually lower than this, or scatters more, standing is ordinary. */
const MIN_USUAL_KMH = 25;
const MAX_SPREAD_SHARE = 0.3;
const MAX_USUAL_CRAWL_SHARE = 0.05;
/** Probes to a reading; a parked probe is alone in its readings, or shares them with cars that pass at speed. */
const MIN_PROBES_TOGETHER = 2;
/** Where fewer than this fit in a standing segment, the queue may go on ahead with no probe in it. */
const MIN_PROBES_TO_SEE_EMPTY = 3;
const OPEN_RATIO = 0.6;
/** Traffic that has just got past is still speeding up. */
const PULLING_AWAY_RATIO = 0.45;
/** Queues at merges also have an open road ahead, but they build up slowly. */
const SUDDEN_MIN = 9;
const FLOWED_RATIO = 0.85;
const EMPTY_RATIO = 0.15;

/**
 * Whether several probes have stood for six minutes, clear of a junction, where traffic always flows, and what lies
 * ahead of them. A head that stays in one place with an open road ahead cannot be another queue's spillback.
 */
export function standstillAt({
  scene,
  segment,
  place,
  slowdownMin,
  bands: { here, behind, ahead, beyond },
}: Site): 'open' | 'empty' | undefined {
  const stands =
    here.readings(WINDOW_MIN) >= WINDOW_MIN - 1 &&
    here.slowMin >= WINDOW_MIN &&
    here.speedRatio(WINDOW_MIN) < STANDING_RATIO &&
    here.probes(WINDOW_MIN) >= MIN_PROBES_TOGETHER * WINDOW_MIN;
  if (!stands || place.bands.ahead.length === 0) return undefined;
  const usualKmh = scene.expectedKmh(segment);
  const alwaysFlows =
    usualKmh >= MIN_USUAL_KMH &&
    scene.usual.spreadKmh(segment) <= MAX_SPREAD_SHARE * usualKmh &&
    here.usualCrawlShare <= MAX_USUAL_CRAWL_SHARE;
  if (!alwaysFlows) return undefined;

  const queuesBehind = behind.speedRatio(3) !== MISSING && behind.speedRatio(3) < OPEN_RATIO;
  const flowsAhead = ahead.speedRatio(WINDOW_MIN) >= PULLING_AWAY_RATIO && ahead.crawlShare(WINDOW_MIN) === 0;
  const sudden = slowdownMin <= SUDDEN_MIN && here.speedRatio(RECENT_MIN, slowdownMin) >= FLOWED_RATIO;
  if (sudden && queuesBehind && flowsAhead && ahead.readings(WINDOW_MIN) >= WINDOW_MIN) return 'open';
  const emptied = ahead.probeRatio(WINDOW_MIN - 1) < EMPTY_RATIO && beyond.crawlShare(WINDOW_MIN) <= 0;
  return emptied && here.probes(WINDOW_MIN) >= MIN_PROBES_TO_SEE_EMPTY * WINDOW_MIN ? 'empty' : undefined;
}
