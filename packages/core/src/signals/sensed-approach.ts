// One approach: picks its best healthy sensor, and keeps its traffic and its load up to date from that.
import type { ApproachLayout, Lamp, SensorReport } from '../plans';
import { ApproachTraffic } from './approach-traffic';
import type { ApproachLoad, SetAsideSensor } from './control-types';
import { LoopTracker } from './loop-tracker';
import { RecentRate } from './recent-rate';
import { SensorHealth } from './sensor-health';
import { tuning } from './tuning';

export class SensedApproach {
  readonly traffic: ApproachTraffic;
  sensor: SetAsideSensor['sensor'] | null = null;
  speedRatio: number | null = null;
  private readonly health = { tracked: new SensorHealth(), loops: new SensorHealth() };
  private readonly loopTracker: LoopTracker;
  private readonly stopLanes: number;
  private readonly queued = new RecentRate();

  constructor(
    private readonly approach: number,
    layout: ApproachLayout,
  ) {
    this.traffic = new ApproachTraffic(layout);
    this.loopTracker = new LoopTracker(layout);
    this.stopLanes = Math.max(1, layout.lanes.filter(({ groups }) => groups.length > 0).length);
  }

  observe(reports: SensorReport[], lamps: Lamp[]): void {
    const { tracked, loops } = this.health;
    const heard = { tracked: [] as SensorReport[], loops: [] as SensorReport[] };
    tracked.tick();
    loops.tick();
    for (const report of reports) {
      if (report.approach !== this.approach) continue;
      if (report.vehicles) {
        tracked.hearVehicles(report.vehicles, this.stopLanes);
        heard.tracked.push(report);
      }
      if (report.loops) {
        loops.hearLoops(report.loops);
        if (loops.usable) heard.loops.push(this.loopTracker.follow(this.approach, report.loops, lamps));
      }
    }
    const sensor = tracked.usable ? 'tracked' : loops.usable ? 'loops' : null;
    if (sensor !== this.sensor) this.traffic.forgetVehicles();
    this.sensor = sensor;
    if (!sensor) return;
    this.traffic.update(heard[sensor], lamps);
    this.queued.add(this.traffic.queue);
    this.queued.tick();
  }

  setAside(): SetAsideSensor[] {
    return (['tracked', 'loops'] as const).flatMap((sensor) => {
      const { reason } = this.health[sensor];
      return reason ? [{ approach: this.approach, sensor, reason }] : [];
    });
  }

  load(): ApproachLoad {
    const { speedRatio, traffic } = this;
    if (!this.sensor) return { speedRatio, occupancy: null, flowVph: null };
    const viewM = Math.max(3 * tuning.vehicleSpacingM, ...traffic.entrances.map(({ distanceM }) => distanceM));
    const occupancy = Math.min(1, (this.queued.perSec * tuning.vehicleSpacingM) / (viewM * this.stopLanes));
    return { speedRatio, occupancy, flowVph: 3600 * traffic.flows.reduce((total, flow) => total + flow.perSec, 0) };
  }
}
