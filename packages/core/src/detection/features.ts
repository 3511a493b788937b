// Describes a candidate to the model: each band around it against its usual, over several windows.
import type { RoadGraph } from '../graph';
import { RECENT_MIN } from '../usual';
import { Band, MISSING } from './band';
import type { Scene } from './scene';
import { bandNames, surroundingsOf, type BandName, type Surroundings } from './surroundings';

const MAX_REMEMBERED_PLACES = 20_000;
const MAX_SLOWDOWN_MIN = 20;

/** A segment and the road around it, as measured this minute. */
export interface Site {
  scene: Scene;
  segment: number;
  place: Surroundings;
  bands: Record<BandName, Band>;
  /** How long it has been slow here. */
  slowdownMin: number;
}

type Feature = [name: string, read: (site: Site) => number];

function bandFeatures(name: BandName): Feature[] {
  const near = name === 'here' || name === 'behind' || name === 'ahead' || name === 'beyond';
  const windows = near ? [3, 6, 12, 'slowdown' as const] : [6, 'slowdown' as const];
  const pooled = ['speedRatio', 'surprise', 'crawlShare', 'probeRatio', 'shortfall'] as const;
  const of = (label: string, read: (band: Band, site: Site) => number): Feature => [
    `${name}.${label}`,
    (site) => read(site.bands[name], site),
  ];
  return [
    ...windows.flatMap((window) =>
      pooled.map((measure) =>
        of(`${measure}.${window}`, (band, site) => band[measure](window === 'slowdown' ? site.slowdownMin : window)),
      ),
    ),
    of('speedRatio.1', (band) => band.speedRatio(1)),
    of('probes.1', (band) => band.probes(1)),
    of('probes.slowdown', (band, site) => band.probes(site.slowdownMin)),
    of('speedRatio.before', (band, site) => band.speedRatio(RECENT_MIN, site.slowdownMin)),
    of('probeRatio.before', (band, site) => band.probeRatio(RECENT_MIN, site.slowdownMin)),
    of('missedProbes', (band) => band.expectedProbes(band.silentMin)),
    of('probesSinceFlowing', (band) => band.probes(band.slowMin)),
    of('worstSurprise', (band) => band.worstSurprise),
    of('usualCrawlShare', (band) => band.usualCrawlShare),
  ];
}

const difference = (a: number, b: number) => (a === MISSING || b === MISSING ? MISSING : a - b);

function contrastFeatures(other: BandName): Feature[] {
  return (['speedRatio', 'probeRatio'] as const).map((measure) => [
    `${other}.${measure}.contrast`,
    ({ bands, slowdownMin }) => difference(bands[other][measure](slowdownMin), bands.here[measure](slowdownMin)),
  ]);
}

const features: Feature[] = [
  ...bandNames.flatMap(bandFeatures),
  ...(['behind', 'ahead', 'beyond'] as const).flatMap(contrastFeatures),
  ['slowdownMin', (site) => site.slowdownMin],
  ['slowdownReadings', ({ bands, slowdownMin }) => bands.here.readings(slowdownMin)],
  ['slowdownKmh', ({ bands, slowdownMin }) => bands.here.speedKmh(slowdownMin)],
  ['probesTogether', ({ bands, slowdownMin }) => bands.here.probes(slowdownMin) / bands.here.readings(slowdownMin)],
  ['newestKmh', ({ bands }) => bands.here.speedKmh(1)],
  ['minutesSinceFlowing', ({ bands }) => bands.here.slowMin],
  ['minutesSilentAhead', ({ bands }) => bands.ahead.silentMin],
  ['usualKmh', ({ scene, segment }) => scene.expectedKmh(segment)],
  ['usualShareOfFreeFlow', ({ scene, segment }) => scene.usual.speedKmh(segment) / scene.graph.freeFlowKmh[segment]!],
  ['usualSpreadShare', ({ scene, segment }) => scene.usual.spreadKmh(segment) / scene.expectedKmh(segment)],
  ['usualProbes', ({ scene, segment }) => scene.usual.probesPerMin(segment)],
  ['expectedProbes', ({ bands, slowdownMin }) => bands.here.expectedProbes(slowdownMin)],
  ['daysKnown', ({ scene, segment }) => Math.min(3, scene.usual.days(segment))],
  ['minutesKnown', ({ scene, segment }) => Math.min(120, scene.usual.allDay.minutes[segment]!)],
  ['lanes', ({ scene, segment }) => scene.graph.lanes[segment]!],
  ['lengthM', ({ scene, segment }) => scene.graph.lengthM[segment]!],
  ...(['toSignalM', 'toJunctionM', 'fromSignalM', 'fromJunctionM', 'laneChange'] as const).map((name): Feature => [
    name,
    ({ place }) => place[name],
  ]),
  ['cityPace', ({ scene }) => scene.pace],
  ['minutesHeard', ({ scene }) => scene.frames.filter(({ minute }) => minute > scene.minute - 12).length],
];

export const featureNames = features.map(([name]) => name);

export function featuresOf(site: Site, into = new Float32Array(features.length)): Float32Array {
  for (let index = 0; index < features.length; index++) into[index] = features[index]![1](site);
  return into;
}

/** The window, ending now, over which this segment was most clearly slow. */
function slowdownMinOf(here: Band): number {
  let best = 1;
  for (let minutes = 2; minutes <= MAX_SLOWDOWN_MIN; minutes++) {
    if (here.surprise(minutes) > here.surprise(best)) best = minutes;
  }
  return best;
}

/** Measures sites of one graph. A site is good until the next is measured, because they share their bands. */
export class Surveyor {
  private readonly places = new Map<number, Surroundings>();
  private readonly bands = Object.fromEntries(bandNames.map((name) => [name, new Band()])) as Site['bands'];

  constructor(readonly graph: RoadGraph) {}

  measure(scene: Scene, segment: number): Site {
    if (this.places.size >= MAX_REMEMBERED_PLACES) this.places.clear();
    const place = this.places.get(segment) ?? surroundingsOf(this.graph, segment);
    this.places.set(segment, place);
    for (const name of bandNames) this.bands[name].measure(scene, place.bands[name]);
    return { scene, segment, place, bands: this.bands, slowdownMin: slowdownMinOf(this.bands.here) };
  }
}
