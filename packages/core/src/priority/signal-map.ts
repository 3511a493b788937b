// Which stop lines a vehicle is heading for. Its route is never known, so past each fork this is a guess.
import Flatbush from 'flatbush';
import { angleBetweenDeg, bearingDeg, boundsAround, distanceM } from '../geo';
import {
  bearingOf,
  continuationOf,
  segmentsAfter,
  type JunctionSite,
  type RoadGraph,
  type SegmentMatch,
} from '../graph';
import type { Track } from './fixes';

export type PrioritySite = Pick<JunctionSite, 'location' | 'approaches'> & { id: string };

export interface StopLine {
  junctionId: string;
  approach: number;
  /** The segment that ends at it; undefined where the approach has no road geometry. */
  segment: number | undefined;
}

export interface StopAhead extends StopLine {
  distanceM: number;
  /** At the speed of an empty road. */
  freeFlowSec: number;
  /**
   * The first signal on the vehicle's road, one further along it, or one just round a turn that it may take.
   * With no signal in range, those ahead are `distant`: they keep a call that was made, and start none.
   */
  rank: 'next' | 'further' | 'aside' | 'distant';
}

export const CALL_RANGE_M = 300;
/** Junctions behind the next one are prepared from further away, since their queues reach back toward it. */
const PREPARE_RANGE_M = 450;
/** A signal this soon after a turn could not turn green in time if it waited for the turn to be seen. */
const ASIDE_RANGE_M = 200;
/** Where the only way on turns back, as at the edge of the map, the vehicle is more likely to leave or stop. */
const U_TURN_DEG = 150;
const U_TURN_WITHIN_M = 40;
const MOST_SEGMENTS = 200;
const TOWARD_DEG = 30;
const ON_APPROACH_DEG = 50;
/** Closer than this, the bearing to the junction says nothing. */
const AT_JUNCTION_M = 15;
const TOWN_SPEED_MPS = 14;

interface Reach {
  segment: number;
  /** From the vehicle to the start of the segment. */
  distanceM: number;
  freeFlowSec: number;
}

export class SignalMap {
  private readonly stopLines = new Map<number, StopLine>();
  private readonly bareSites: PrioritySite[];
  private readonly bareIndex: Flatbush | undefined;

  constructor(
    readonly graph: RoadGraph,
    sites: readonly PrioritySite[],
  ) {
    for (const { id, approaches } of sites) {
      approaches.forEach(({ segments: [segment] }, approach) => {
        if (segment !== undefined) this.stopLines.set(segment, { junctionId: id, approach, segment });
      });
    }
    this.bareSites = sites.filter(({ approaches }) => approaches.some(({ segments }) => segments.length === 0));
    if (this.bareSites.length === 0) return;
    this.bareIndex = new Flatbush(this.bareSites.length);
    for (const { location } of this.bareSites) this.bareIndex.add(...location);
    this.bareIndex.finish();
  }

  /** One for each junction, the likeliest first. */
  stopsAhead(track: Track, match: SegmentMatch | undefined): StopAhead[] {
    const stops = [...(match ? this.alongRoad(match) : []), ...this.byBearing(track)];
    return stops.filter((stop, index) => stops.findIndex(({ junctionId }) => junctionId === stop.junctionId) === index);
  }

  private alongRoad({ segment, alongM }: SegmentMatch): StopAhead[] {
    const start = { segment, distanceM: -alongM, freeFlowSec: (-3.6 * alongM) / this.graph.freeFlowKmh[segment]! };
    const { stops, turns } = this.follow(start, PREPARE_RANGE_M);
    if (!stops[0] || stops[0].distanceM > CALL_RANGE_M) return stops.map((stop) => ({ ...stop, rank: 'distant' }));
    stops[0].rank = 'next';
    const aside = turns
      .filter((turn) => turn.distanceM <= CALL_RANGE_M)
      .flatMap((turn) => this.follow(turn, turn.distanceM + ASIDE_RANGE_M).stops)
      .map((stop): StopAhead => ({ ...stop, rank: 'aside' }));
    return [...stops, ...aside];
  }

  /** The stop lines along the likely way, and the other ways out of those junctions. */
  private follow(start: Reach, rangeM: number): { stops: StopAhead[]; turns: Reach[] } {
    const { graph } = this;
    const stops: StopAhead[] = [];
    const turns: Reach[] = [];
    const driven: { headingDeg: number; untilM: number }[] = [];
    let { distanceM, freeFlowSec } = start;
    for (let segment: number | undefined = start.segment; segment !== undefined && driven.length < MOST_SEGMENTS;) {
      const headingDeg = bearingOf(graph, segment);
      const justDriven = driven.filter(({ untilM }) => distanceM - untilM < U_TURN_WITHIN_M);
      if (justDriven.some((earlier) => angleBetweenDeg(earlier.headingDeg, headingDeg) > U_TURN_DEG)) break;
      distanceM += graph.lengthM[segment]!;
      driven.push({ headingDeg, untilM: distanceM });
      freeFlowSec += (3.6 * graph.lengthM[segment]!) / graph.freeFlowKmh[segment]!;
      if (distanceM > rangeM) break;
      const line = this.stopLines.get(segment);
      if (line) stops.push({ ...line, distanceM: Math.max(0, distanceM), freeFlowSec, rank: 'further' });
      const next: number | undefined = continuationOf(graph, segment, 'downstream');
      if (stops.length > 0 && graph.signalled[graph.toNode[segment]!]) {
        const others = segmentsAfter(graph, segment).filter((other) => other !== next);
        turns.push(...others.map((other) => ({ segment: other, distanceM, freeFlowSec })));
      }
      segment = next;
    }
    return { stops, turns };
  }

  private byBearing({ location, headingDeg }: Track): StopAhead[] {
    if (!this.bareIndex || headingDeg === null) return [];
    return this.bareIndex.search(...boundsAround(location, CALL_RANGE_M)).flatMap((index): StopAhead[] => {
      const site = this.bareSites[index]!;
      const awayM = distanceM(location, site.location);
      const offDeg = angleBetweenDeg(headingDeg, bearingDeg(location, site.location));
      if (awayM > CALL_RANGE_M || offDeg > (awayM < AT_JUNCTION_M ? 90 : TOWARD_DEG)) return [];
      const misfits = site.approaches.map((approach) => angleBetweenDeg(headingDeg, approach.bearingDeg));
      const approach = misfits.indexOf(Math.min(...misfits));
      if (misfits[approach]! > ON_APPROACH_DEG || site.approaches[approach]!.segments.length > 0) return [];
      const freeFlowSec = awayM / TOWN_SPEED_MPS;
      return [{ junctionId: site.id, approach, segment: undefined, distanceM: awayM, freeFlowSec, rank: 'next' }];
    });
  }
}
