// An ambulance that drives through town every few minutes, with a tracker that reports each second.
import type { TrackerFix } from '@traffic/contract/priority';
import { lineLengthM, nearestOnLine, offsetBy, pointAlong } from '@traffic/core/geo';
import { pointsOf } from '@traffic/core/graph';
import type { Random } from '@traffic/core/random';
import { isMainRoad, pathAlong, type Car, type TrafficModel } from '../traffic';

const FIRST_RUN_AFTER_SEC = 20;
const REST_SEC = 130;
const LONGEST_RUN_M = 2500;
const GPS_ERROR_M = 1.5;

export class Ambulance {
  private car: Car | undefined;
  private restSec = FIRST_RUN_AFTER_SEC;

  constructor(
    private readonly model: TrafficModel,
    private readonly random: Random,
  ) {}

  /** Its fix for this second; undefined between runs. */
  tick(nowMs: number): TrackerFix | undefined {
    if (this.car?.onRoad) return this.fixOf(this.car, nowMs);
    if (this.car) [this.car, this.restSec] = [undefined, REST_SEC];
    if (--this.restSec <= 0) this.car = this.model.dispatch(this.chooseRun());
    return undefined;
  }

  /** Of a handful of trips along main roads, the one past the most signals. */
  private chooseRun(): number[] {
    const { graph, demand } = this.model;
    const runs = Array.from({ length: Math.min(30, demand.trips.length) }, () => {
      const { origin, destination } = this.random.pick(demand.trips);
      const path = pathAlong(demand.ways.get(destination)!, origin);
      let drivenM = 0;
      return path
        .slice(path.findIndex((segment) => isMainRoad(graph, segment)))
        .filter((segment) => (drivenM += graph.lengthM[segment]!) < LONGEST_RUN_M);
    });
    const signalsOn = (run: number[]) => run.slice(3, -3).filter((segment) => graph.signalled[graph.toNode[segment]!]);
    return runs.sort((a, b) => signalsOn(b).length - signalsOn(a).length)[0] ?? [];
  }

  private fixOf({ segment, offsetM, speedMps }: Car, nowMs: number): TrackerFix {
    const line = pointsOf(this.model.graph, segment);
    const place = pointAlong(line, (offsetM / this.model.graph.lengthM[segment]!) * lineLengthM(line));
    const [lon, lat] = offsetBy(place, this.random.normal(0, GPS_ERROR_M), this.random.normal(0, GPS_ERROR_M));
    // Like many receivers, it reports a heading of 0 at rest.
    const headingDeg = speedMps < 0.5 ? 0 : nearestOnLine(line, place).bearingDeg;
    return { at: new Date(nowMs).toISOString(), lon, lat, speedKmh: 3.6 * speedMps, headingDeg };
  }
}
