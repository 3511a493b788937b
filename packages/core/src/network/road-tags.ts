// What a road's tags mean: its class, directions, limit and lanes.
import { roadClasses, segmentFlags, turnBans, turnSides, type RoadClass } from '../graph';
import type { Phrase } from '../text';
import { networkLimits } from './limits';
import { withTag } from './messages';
import { nameIn, type Tags } from './properties';
import type { Carriageway, SurveyedRoad } from './survey';
import type { Warnings } from './warnings';

/** For roads with no limit mapped, and lanes in each direction. */
export const classDefaults: Record<RoadClass, { limitKmh: number; lanes: number }> = {
  motorway: { limitKmh: 120, lanes: 3 },
  trunk: { limitKmh: 80, lanes: 2 },
  primary: { limitKmh: 50, lanes: 2 },
  secondary: { limitKmh: 50, lanes: 1 },
  tertiary: { limitKmh: 50, lanes: 1 },
  unclassified: { limitKmh: 50, lanes: 1 },
  residential: { limitKmh: 30, lanes: 1 },
  living_street: { limitKmh: 20, lanes: 1 },
};
const LINK_LIMIT_KMH = 50;
const KMH_PER_MPH = 1.609344;

/** The second half of values such as `TR:urban`, at Turkish limits for cars. */
const zoneLimitsKmh = new Map([
  ['urban', 50],
  ['rural', 90],
  ['trunk', 110],
  ['motorway', 120],
  ['living_street', 20],
  ['walk', 10],
]);
/** Values that say "no fixed figure", which is no mistake. */
const noFigure = new Set(['0', 'none', 'signals', 'variable', 'unknown']);

const directionsByOneway = new Map<string, 'forward' | 'backward' | 'both'>([
  ...['yes', 'true', '1', 'evet'].map((value) => [value, 'forward'] as const),
  ...['-1', 'reverse'].map((value) => [value, 'backward'] as const),
  ...['no', 'false', '0', 'hayır', 'hayir', 'reversible', 'alternating'].map((value) => [value, 'both'] as const),
]);

export const decimalIn = (text: string): number =>
  /^\d+([.,]\d+)?$/.test(text) ? Number(text.replace(',', '.')) : NaN;

function speedIn(text: string): number {
  const [, figure, unit] = /^(?:[a-z]{2}:(?:zone:?)?)?([\d.,]+) ?(mph|km\/h|km\/sa?|kmh|kph)?$/.exec(text) ?? [];
  if (figure) return decimalIn(figure) * (unit === 'mph' ? KMH_PER_MPH : 1);
  return zoneLimitsKmh.get(text.replace(/^[a-z]{2}:/, '')) ?? NaN;
}

const highwayIn = (tags: Tags) => tags.get('highway')?.toLowerCase() ?? '';

/** Undefined for anything but a public road, motorway down to living street. */
export function roadClassIn(tags: Tags): RoadClass | undefined {
  const highway = highwayIn(tags).replace(/_link$/, '');
  return tags.get('area') === 'yes' ? undefined : roadClasses.find((roadClass) => roadClass === highway);
}

/** The most specific tag decides. */
function closedToThroughTraffic(tags: Tags): boolean {
  const access = ['motorcar', 'motor_vehicle', 'vehicle', 'access'].map((key) => tags.get(key)).find(Boolean);
  return /^(no|private|destination|delivery|customers|permit|military|agricultural|forestry|psv|bus)\b/i.test(
    access ?? '',
  );
}

export const isSignal = (tags: Tags): boolean => highwayIn(tags) === 'traffic_signals';

/** Reads one road's tags, and warns of each value that makes no sense. */
export class RoadTags {
  private readonly roadClass: RoadClass;
  private readonly flags: number;

  constructor(
    private readonly tags: Tags,
    private readonly source: Phrase,
    private readonly warnings: Warnings,
  ) {
    this.roadClass = roadClassIn(tags) ?? 'unclassified';
    const roundabout = /^(roundabout|circular)$/i.test(tags.get('junction') ?? '');
    this.flags =
      (highwayIn(tags).endsWith('_link') ? segmentFlags.link : 0) |
      (roundabout ? segmentFlags.roundabout : 0) |
      (closedToThroughTraffic(tags) ? segmentFlags.noThroughTraffic : 0);
  }

  /** A line that is a whole road, where `lanes` counts both directions. */
  directions(): Pick<SurveyedRoad, 'forward' | 'backward'> {
    const oneway = this.tags.get('oneway');
    const tagged = directionsByOneway.get(oneway?.toLowerCase() ?? '');
    if (oneway && !tagged) this.warnings.add('unreadable', withTag(this.source, 'oneway', oneway));
    const impliedOneway = this.roadClass === 'motorway' || this.flags & segmentFlags.roundabout;
    const runs = tagged ?? (impliedOneway ? 'forward' : 'both');
    const limitKmh = this.speed('maxspeed');
    const freeFlowKmh = this.speed('free_flow_kmh');
    const allLanes = this.lanes('lanes');
    const lanes = allLanes && runs === 'both' ? Math.max(1, Math.floor(allLanes / 2)) : allLanes;
    const side = (name: 'forward' | 'backward') =>
      runs === name || runs === 'both'
        ? this.carriageway(
            this.speed(`maxspeed:${name}`) ?? limitKmh,
            freeFlowKmh,
            this.lanes(`lanes:${name}`) ?? lanes,
          )
        : undefined;
    return { forward: side('forward'), backward: side('backward') };
  }

  /** A line that is one direction already. */
  directed(): Carriageway {
    const carriageway = this.carriageway(this.speed('maxspeed'), this.speed('free_flow_kmh'), this.lanes('lanes'));
    const banned = this.tags.get('banned_turns')?.toLowerCase() ?? '';
    for (const side of turnSides) if (banned.includes(side)) carriageway.flags |= segmentFlags[turnBans[side]];
    return carriageway;
  }

  private carriageway(postedKmh?: number, freeFlowKmh?: number, lanes?: number): Carriageway {
    const { roadClass, flags } = this;
    const usual = classDefaults[roadClass];
    const link = flags & segmentFlags.link;
    const limitKmh = Math.round(postedKmh ?? (link ? Math.min(usual.limitKmh, LINK_LIMIT_KMH) : usual.limitKmh));
    return {
      roadName: nameIn(this.tags),
      roadClass,
      flags,
      limitKmh,
      freeFlowKmh: freeFlowKmh ?? limitKmh,
      lanes: Math.floor(lanes ?? (link ? 1 : usual.lanes)),
    };
  }

  private speed(key: string) {
    return this.figure(key, speedIn, networkLimits.minSpeedKmh, networkLimits.maxSpeedKmh);
  }

  private lanes(key: string) {
    return this.figure(key, decimalIn, 1, networkLimits.maxLanes);
  }

  /** Of several values, such as `2;3`, the lowest. */
  private figure(key: string, read: (text: string) => number, min: number, max: number): number | undefined {
    const value = this.tags.get(key)?.toLowerCase();
    if (value === undefined || noFigure.has(value)) return undefined;
    const figure = Math.min(...value.split(/[;|]/, 20).map((part) => read(part.trim())));
    if (figure >= min && figure <= max) return figure;
    this.warnings.add('unreadable', withTag(this.source, key, value));
    return undefined;
  }
}
