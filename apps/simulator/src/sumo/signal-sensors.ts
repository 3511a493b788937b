// All the sensors of one signal.
import type { SensorReport } from '@traffic/core/plans';
import { ApproachSensors, type SensingKind } from './approach-sensors';
import type { SumoSignal } from './signals';
import type { VehiclesByLane } from './simulation';

export class SignalSensors {
  private readonly approaches: ApproachSensors[];

  constructor(
    private readonly signal: SumoSignal,
    kind: SensingKind,
    seed: number,
  ) {
    this.approaches = signal.approaches.map(
      (zone, approach) => new ApproachSensors(zone, approach, kind, 100 * seed + approach),
    );
  }

  /** By group, for the cabinet. A crossing has no push button here, so someone always waits at it. */
  get waiting(): boolean[] {
    const waiting = this.signal.plan.groups.map(({ kind }) => kind === 'pedestrian');
    for (const { waitingGroups } of this.approaches) for (const group of waitingGroups) waiting[group] = true;
    return waiting;
  }

  /** Call it once a second. */
  read(vehicles: VehiclesByLane): SensorReport[] {
    return this.approaches.map((sensors) => sensors.read(vehicles));
  }
}
