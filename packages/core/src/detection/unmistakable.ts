// A floor under the model. Trees know only the traffic that they were trained on, and must not be able to stay quiet
// about a standstill that no operator could miss.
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
const OPEN_RATIO = 0.6;
const EMPTY_RATIO = 0.15;

/** Several probes have stood for six minutes where traffic always flows, and the road ahead is open or empty. */
export function isUnmistakable({ scene, segment, place, bands: { here, behind, ahead, beyond } }: Site): boolean {
  const usualKmh = scene.expectedKmh(segment);
  const alwaysFlows =
    usualKmh >= MIN_USUAL_KMH &&
    scene.usual.spreadKmh(segment) <= MAX_SPREAD_SHARE * usualKmh &&
    here.usualCrawlShare <= MAX_USUAL_CRAWL_SHARE;
  const stands = here.readings(WINDOW_MIN) === WINDOW_MIN && here.speedRatio(WINDOW_MIN) < STANDING_RATIO;
  if (!alwaysFlows || !stands) return false;

  const queuesBehind = behind.speedRatio(3) !== MISSING && behind.speedRatio(3) < OPEN_RATIO;
  const onward = place.bands.ahead.length > 0 ? ahead : beyond;
  const emptied = onward.probeRatio(WINDOW_MIN - 1) < EMPTY_RATIO && onward.probeRatio(WINDOW_MIN - 1) !== MISSING;
  const open = onward.speedRatio(WINDOW_MIN) >= OPEN_RATIO;
  return here.probes(WINDOW_MIN) >= MIN_PROBES_TOGETHER * WINDOW_MIN && (emptied || (open && queuesBehind));
}
