// What a junction's controller and sensors are saying, fed to adaptive control once a second.
import { CONTACT_LOST_SEC, type FieldLamps } from '@traffic/contract/field';
import type { PlanInput } from '@traffic/contract/junctions';
import { plainLayout, type ControllerState, type SensorReport, type SignalPlan } from '@traffic/core/plans';
import { AdaptiveControl, type JunctionLayout, type JunctionLoad, type JunctionPicture } from '@traffic/core/signals';
import type { Site } from './site';

/** Several seconds of every approach. Beyond that a sensor is flooding, and the rest is dropped. */
const MAX_WAITING_REPORTS = 200;
/** Floating car data changes once a minute. */
const SPEEDS_KEPT_MS = 15_000;

export class JunctionWatch {
  picture: JunctionPicture;
  private readonly layout: JunctionLayout;
  private readonly blind: JunctionPicture;
  private adaptive: AdaptiveControl | undefined;
  private reported: { lamps: FieldLamps; atMs: number } | undefined;
  private reports: SensorReport[] = [];
  private speeds: { ratios: (number | null)[]; atMs: number } | undefined;

  constructor(site: Site, plan: SignalPlan, markings: PlanInput['lanes'], before?: JunctionWatch) {
    const approaches = site.approaches.map(({ lanes, limitKmh }, approach) => {
      const layout = plainLayout(plan, approach, lanes, limitKmh);
      return { ...layout, lanes: markings?.[approach] ?? layout.lanes };
    });
    this.layout = { plan, approaches };
    this.picture = this.blind = { sensing: 'none', setAside: [], queues: approaches.map(() => null) };
    if (before?.reported) this.takeLamps(before.reported.lamps, before.reported.atMs);
  }

  /** Made on first use, since most junctions of a newly imported city have no controller. */
  get control(): AdaptiveControl {
    return (this.adaptive ??= new AdaptiveControl(this.layout));
  }

  /** The last few minutes. What was measured before sensing stopped says nothing about now. */
  load(): JunctionLoad {
    if (this.picture !== this.blind) return this.control.load();
    return {
      approaches: this.layout.approaches.map(() => ({ speedRatio: null, occupancy: null, flowVph: null })),
      flowRatios: null,
    };
  }

  /** As last reported, with the time in this stage brought up to now. */
  lampsAt(nowMs: number): ControllerState | null {
    if (!this.reported) return null;
    const { lamps, atMs } = this.reported;
    return { ...lamps, stageSec: lamps.stageSec + Math.max(0, Math.floor((nowMs - atMs) / 1000)), fault: null };
  }

  /** Returns false for lamps that belong to some other plan, as they do until the controller has changed over. */
  takeLamps(lamps: FieldLamps, atMs: number): boolean {
    const { groups, phases } = this.layout.plan;
    const fits = lamps.lamps.length === groups.length && (lamps.phase ?? 0) < phases.length;
    this.reported = fits ? { lamps, atMs } : undefined;
    return fits;
  }

  /** Approaches and signal groups that the junction does not have are left out. */
  takeReports(reports: SensorReport[]): void {
    const { plan, approaches } = this.layout;
    for (const report of reports) {
      const laneCount = approaches[report.approach]?.lanes.length;
      if (!laneCount || this.reports.length >= MAX_WAITING_REPORTS) continue;
      // The map's lane count is often a guess, so a lane beyond it counts as the last one.
      const onLane = <Seen extends { lane: number }>(seen: Seen) =>
        seen.lane < laneCount ? seen : { ...seen, lane: laneCount - 1 };
      const isOwn = (group: number) => plan.groups[group]?.approach === report.approach;
      this.reports.push({
        ...report,
        vehicles: report.vehicles?.map(onLane),
        loops: report.loops?.map(onLane),
        departures: report.departures?.filter(({ group }) => isOwn(group)),
        inside: report.inside?.filter(isOwn),
      });
    }
  }

  observe(nowMs: number, readSpeedRatios: () => (number | null)[]): void {
    const controller = this.lampsAt(nowMs);
    if (!controller || nowMs - this.reported!.atMs > 1000 * CONTACT_LOST_SEC) return this.pause(nowMs, true);
    if (!this.speeds || nowMs - this.speeds.atMs >= SPEEDS_KEPT_MS)
      this.speeds = { ratios: readSpeedRatios(), atMs: nowMs };
    this.picture = this.control.observe({ nowMs, controller, reports: this.reports, speedRatios: this.speeds.ratios });
    this.reports = [];
  }

  /** For a second in which the junction is out of the centre's hands. Old lamps are not shown as live. */
  pause(nowMs: number, online: boolean): void {
    if (!online || nowMs - (this.reported?.atMs ?? nowMs) > 1000 * CONTACT_LOST_SEC) this.reported = undefined;
    this.picture = this.blind;
    this.reports.length = 0;
  }
}
