// Joins a signal controller to the traffic: its lamps stop the cars, and its cameras watch them.
import type { Approach } from '@traffic/core/graph';
import { groupsOfApproach, isGreen } from '@traffic/core/plans';
import type { ControllerState, SensorReport, SignalPlan, TrackedVehicle } from '@traffic/core/plans';
import { stopLines, type Car, type Roads } from '../traffic';

/** A controller as the street sees it, whatever protocol it speaks to the centre. */
export interface StreetController {
  readonly plan: SignalPlan | undefined;
  /** Runs the lamps for one second. */
  tick(reports: SensorReport[], waitingByGroup?: boolean[]): ControllerState | null;
}

const CAMERA_RANGE_M = 200;
const WAITING_WITHIN_M = 30;

export class StreetJunction {
  /** By approach, the cars that were close to the stop line a second ago. */
  private readonly crossing: Car[][];

  constructor(
    private readonly roads: Roads,
    private readonly approaches: readonly Approach[],
  ) {
    this.crossing = approaches.map(() => []);
  }

  /** With no lamps the junction is dark, and drivers sort it out among themselves. */
  show(plan: SignalPlan | undefined, state: ControllerState | null): void {
    this.approaches.forEach(({ segments: [stopLine] }, approach) => {
      if (stopLine === undefined) return;
      const lamps = plan && state ? groupsOfApproach(plan, approach).map((group) => state.lamps[group]) : [];
      const open = lamps.length === 0 || lamps.some(isGreen);
      this.roads.stopLine[stopLine] = stopLines[open ? 'open' : lamps.includes('yellow') ? 'closing' : 'closed'];
    });
  }

  run(controller: StreetController): void {
    const { plan } = controller;
    const reports = plan ? this.approaches.map((_, approach) => this.watch(plan, approach)) : [];
    const waiting = plan?.groups.map(
      ({ approach }) => approach === null || (reports[approach]?.vehicles?.length ?? 1) > 0,
    );
    const state = controller.tick(reports, waiting);
    this.show(controller.plan, state);
  }

  private watch(plan: SignalPlan, approach: number): SensorReport {
    const { graph } = this.roads;
    const { segments } = this.approaches[approach]!;
    const vehicles: TrackedVehicle[] = [];
    const close: Car[] = [];
    let farEndM = 0;
    for (const segment of segments) {
      if (farEndM >= CAMERA_RANGE_M || (farEndM > 0 && graph.signalled[graph.toNode[segment]!])) break;
      farEndM += graph.lengthM[segment]!;
      for (const car of this.roads.carsOn(segment)) {
        const distanceM = Math.round(farEndM - car.offsetM);
        const lane = Math.min(car.lane, graph.lanes[segments[0]!]! - 1);
        if (distanceM <= WAITING_WITHIN_M) close.push(car);
        if (distanceM <= CAMERA_RANGE_M) {
          vehicles.push({ id: car.id, lane, distanceM, speedKmh: Math.round(3.6 * car.speedMps) });
        }
      }
    }
    const [group] = groupsOfApproach(plan, approach);
    const crossed = this.crossing[approach]!.filter((car) => !close.includes(car));
    this.crossing[approach] = close;
    return { approach, vehicles, departures: group === undefined ? [] : crossed.map(({ id }) => ({ id, group })) };
  }
}
