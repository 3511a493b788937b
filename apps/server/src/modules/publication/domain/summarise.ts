// Boils a forecast of every segment down to what the media can use.
import { publishedHorizonsMin, type Estimate, type EstimateSummary } from '@traffic/contract/publication';
import type { Steps } from '@traffic/core/collections';
import { colourOfSpeed } from '@traffic/core/display';
import type { CityForecast } from '@traffic/core/forecasting';
import { hasFlag, pointsOf, roadNameOf, type LonLat, type RoadGraph } from '@traffic/core/graph';
import { minuteAt, MINUTES_PER_HOUR } from '@traffic/core/time';
import { driveSec } from '../../traffic';

const ROADS_LISTED = 10;
const STRETCHES_PER_HORIZON = 1000;
const SEGMENTS_PER_STEP = 16_384;

/** Consecutive segments of one road, all slow or all jammed. */
export interface Stretch {
  horizonMin: Estimate['horizonMin'];
  road: string;
  state: 'slow' | 'jammed';
  speedKmh: number;
  lengthM: number;
  line: LonLat[];
}

export interface Snapshot {
  summary: EstimateSummary;
  stretches: Stretch[];
}

interface Tally {
  lengthM: number;
  driveSec: number;
}

interface Run extends Tally {
  first: number;
  last: number;
  state: Stretch['state'];
}

const speedOf = (tally: Tally) => (tally.lengthM > 0 ? Math.round((3.6 * tally.lengthM) / tally.driveSec) : 0);
const toKm = (metres: number) => Math.round(metres / 10) / 100;
const lengthOf = (runs: Run[], state: Run['state']) =>
  runs.reduce((sum, run) => sum + (run.state === state ? run.lengthM : 0), 0);
const weightOf = ({ lengthM, state }: Run) => lengthM * (state === 'jammed' ? 3 : 1);

function* findRuns(graph: RoadGraph, described: Uint8Array, speedsKmh: Float32Array) {
  const whole: Tally = { lengthM: 0, driveSec: 0 };
  const runs: Run[] = [];
  for (let segment = 0; segment < described.length; segment++) {
    if (segment % SEGMENTS_PER_STEP === 0) yield;
    if (!described[segment]) continue;
    const lengthM = graph.lengthM[segment]!;
    const seconds = driveSec(lengthM, speedsKmh[segment]!);
    whole.lengthM += lengthM;
    whole.driveSec += seconds;
    const colour = colourOfSpeed(speedsKmh[segment]!, graph.freeFlowKmh[segment]!);
    if (colour !== 'amber' && colour !== 'red') continue;

    const state = colour === 'red' ? 'jammed' : 'slow';
    const run = runs.at(-1);
    const continues =
      run?.last === segment - 1 &&
      run.state === state &&
      graph.toNode[run.last] === graph.fromNode[segment] &&
      graph.fromNode[run.last] !== graph.toNode[segment] &&
      graph.nameIndex[run.last] === graph.nameIndex[segment];
    if (continues) {
      run.last = segment;
      run.lengthM += lengthM;
      run.driveSec += seconds;
    } else runs.push({ first: segment, last: segment, state, lengthM, driveSec: seconds });
  }
  return { whole, runs };
}

/** A road's speed is that of its congested stretches, in both directions together. */
function worstRoads(graph: RoadGraph, runs: Run[]): Estimate['roads'] {
  const byName = new Map<string, Tally & { weight: number; slow: number; jammed: number }>();
  for (const run of runs) {
    const name = roadNameOf(graph, run.first);
    const road = byName.get(name) ?? { lengthM: 0, driveSec: 0, weight: 0, slow: 0, jammed: 0 };
    road.lengthM += run.lengthM;
    road.driveSec += run.driveSec;
    road.weight += weightOf(run);
    road[run.state] += run.lengthM;
    if (name) byName.set(name, road);
  }
  return [...byName]
    .sort(([, a], [, b]) => b.weight - a.weight)
    .slice(0, ROADS_LISTED)
    .map(([name, road]) => ({ name, speedKmh: speedOf(road), slowKm: toKm(road.slow), jammedKm: toKm(road.jammed) }));
}

function lineOf(graph: RoadGraph, { first, last }: Run): LonLat[] {
  const line = pointsOf(graph, first);
  for (let segment = first + 1; segment <= last; segment++) line.push(...pointsOf(graph, segment).slice(1));
  return line.map(([lon, lat]) => [Number(lon.toFixed(6)), Number(lat.toFixed(6))]);
}

/** A road that no probe has used in the last hour is left out: its forecast is only a guess from its class. */
export function* summarise(graph: RoadGraph, forecast: CityForecast, measuredMinutes: Uint32Array): Steps<Snapshot> {
  const oldestMinute = minuteAt(forecast.issuedAtMs) - MINUTES_PER_HOUR;
  const described = new Uint8Array(forecast.layers[0].speedKmh.length);
  let networkM = 0;
  for (let segment = 0; segment < graph.segmentCount; segment++) {
    if (segment % SEGMENTS_PER_STEP === 0) yield;
    if (hasFlag(graph, segment, 'archived')) continue;
    networkM += graph.lengthM[segment]!;
    if (segment < described.length && measuredMinutes[segment]! >= oldestMinute) described[segment] = 1;
  }

  const [estimates, stretches]: [Estimate[], Stretch[]] = [[], []];
  let measuredShare = 0;
  for (const horizonMin of publishedHorizonsMin) {
    const { whole, runs } = yield* findRuns(graph, described, forecast.layers[horizonMin].speedKmh);
    const [slowM, jammedM] = [lengthOf(runs, 'slow'), lengthOf(runs, 'jammed')];
    estimates.push({
      horizonMin,
      speedKmh: speedOf(whole),
      flowingKm: toKm(whole.lengthM - slowM - jammedM),
      slowKm: toKm(slowM),
      jammedKm: toKm(jammedM),
      roads: worstRoads(graph, runs),
    });
    yield;
    for (const run of runs.sort((a, b) => weightOf(b) - weightOf(a)).slice(0, STRETCHES_PER_HORIZON)) {
      const { first, state, lengthM } = run;
      const road = roadNameOf(graph, first);
      stretches.push({ horizonMin, road, state, speedKmh: speedOf(run), lengthM, line: lineOf(graph, run) });
      yield;
    }
    measuredShare = Math.round((1000 * whole.lengthM) / (networkM || 1)) / 1000;
  }
  return { summary: { issuedAt: new Date(forecast.issuedAtMs).toISOString(), measuredShare, estimates }, stretches };
}
