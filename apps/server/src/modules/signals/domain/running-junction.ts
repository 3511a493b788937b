// One junction under control: its claims, what its controller and sensors say, and the request that follows.
import { isDeepStrictEqual } from 'node:util';
import { offers } from '@traffic/contract/devices';
import type { FieldLamps, SignalRequest } from '@traffic/contract/field';
import type { ControlObstacle } from '@traffic/contract/junctions';
import { arbitrate, type JunctionClaims, type StrategyShaping, type Winner } from '@traffic/core/claims';
import { cycleSecOf, timingOf, validateTiming, type SignalPlan, type Timing } from '@traffic/core/plans';
import { tuneSplits } from '@traffic/core/signals';
import type { ClaimOwner, Controller } from '../../devices';
import { isConfirmed, planInUse, planWithSplits, type JunctionSettings } from './junction-settings';
import { JunctionWatch } from './junction-watch';
import type { Site } from './site';

export interface HeldStrategy extends StrategyShaping, Pick<ClaimOwner, 'incidentId'> {
  /** The controller that the strategy was applied to, and its mark at that time. */
  deviceId: string;
  mark: number;
}

export interface CorridorClaim {
  id: string;
  name: string;
  timing: Timing;
}

export class RunningJunction {
  site!: Site;
  settings!: JunctionSettings;
  plan!: SignalPlan;
  confirmed = false;
  watch!: JunctionWatch;
  controller: Controller | undefined;
  priority: JunctionClaims['priority'] = null;
  strategies: HeldStrategy[] = [];
  corridor: CorridorClaim | null = null;
  /** What was last asked of the controller. */
  request: SignalRequest | null = null;
  private corridorFits = false;
  private retired = false;
  /** Timings are worked out when a claim changes, and otherwise once a cycle. */
  private timed: { request: SignalRequest | null; untilMs: number } | undefined;

  constructor(site: Site, settings: JunctionSettings) {
    this.configure(site, settings);
  }

  /** Returns whether the plan changed. What control has learned is kept unless it did. */
  configure(site: Site, settings: JunctionSettings): boolean {
    const [plan, record] = [planWithSplits(settings), planInUse(settings)];
    const confirmed = isConfirmed(record, site);
    const before = this.watch && [this.plan, planInUse(this.settings).lanes, this.site.approaches, this.confirmed];
    const changed = !isDeepStrictEqual(before, [plan, record.lanes, site.approaches, confirmed]);
    if (changed) this.watch = new JunctionWatch(site, plan, record.lanes, this.watch);
    [this.site, this.settings, this.plan, this.confirmed] = [site, settings, plan, confirmed];
    return changed;
  }

  /** A junction with no controller is not stepped, so nothing else would clear its last lamps and request. */
  useController(controller: Controller | undefined, nowMs: number): void {
    this.controller = controller;
    if (controller) return;
    this.request = null;
    this.watch.pause(nowMs, false);
  }

  get obstacle(): ControlObstacle | null {
    const health = this.controller?.health();
    if (!health) return 'no_controller';
    if (health.faults.some(({ major }) => major)) return 'fault';
    if (!this.confirmed) return 'draft_plan';
    if (health.link !== 'online') return 'no_contact';
    return health.localControl ? 'local_control' : null;
  }

  /** Whether its phases are decided each second from live sensors when it is adaptive. */
  get hasLiveSensing(): boolean {
    const { sensing } = this.watch.picture;
    return this.controller?.capabilities.adaptive === 'phases' && (sensing === 'tracked' || sensing === 'loops');
  }

  /** Choosing the fixed plan sets the sensors aside, under a corridor or a strategy too. */
  get steersBySensors(): boolean {
    return this.hasLiveSensing && this.settings.baseMode === 'adaptive';
  }

  /** The greens and offset that it runs when no strategy claims it. */
  get ownTiming(): Timing {
    return this.corridor && this.corridorFits ? this.corridor.timing : timingOf(this.plan);
  }

  /** `without` asks who would win if those claims were released. */
  winner(nowMs: number, without?: Partial<JunctionClaims>): Winner {
    const { priority, strategies, corridor, settings } = this;
    const faulted = this.obstacle === 'fault';
    return arbitrate(
      { faulted, priority, hold: settings.hold, strategies, corridor, baseMode: settings.baseMode, ...without },
      nowMs,
    );
  }

  takeLamps(lamps: FieldLamps, nowMs: number): boolean {
    return this.confirmed && this.watch.takeLamps(lamps, nowMs);
  }

  /** After any change of settings, claims or controller. `afresh` has the controller answer even if nothing changes for it. */
  reconsider(nowMs: number, afresh = false): void {
    const { plan, version } = planInUse(this.settings);
    this.timed = undefined;
    this.corridorFits = this.corridor !== null && this.fits(this.corridor.timing);
    this.controller?.wantPlan(this.confirmed ? { type: 'plan', planVersion: version, plan } : null);
    this.command(nowMs, afresh);
  }

  /** The once-a-second step. */
  step(nowMs: number, speedRatios: () => (number | null)[]): void {
    if (this.obstacle) this.watch.pause(nowMs, this.controller?.health().link === 'online');
    else this.watch.observe(nowMs, speedRatios);
    this.command(nowMs);
  }

  /** Leaves the controller on its own plan, until the next step. */
  release(): void {
    this.request = null;
    this.controller?.want({ type: 'control', planVersion: null, request: null });
  }

  /** For shutdown: nothing is asked after this. Returns whether there was a request to withdraw. */
  retire(): boolean {
    const hadRequest = this.request !== null;
    this.retired = true;
    if (hadRequest) this.release();
    return hadRequest;
  }

  private command(nowMs: number, afresh = false): void {
    if (this.retired) return;
    // With no confirmed plan nothing is sent, except to withdraw a request made under an earlier one.
    if (!this.controller || (!this.confirmed && !this.request && !afresh)) return;
    const winner = this.winner(nowMs);
    const request = this.confirmed ? this.requestFor(winner, nowMs) : null;
    const planVersion = request && planInUse(this.settings).version;
    const untilMs = request && 'expiresAtMs' in winner ? winner.expiresAtMs : Infinity;
    this.request = request;
    this.controller.want({ type: 'control', planVersion, request }, { untilMs, afresh });
  }

  private requestFor(winner: Winner, nowMs: number): SignalRequest | null {
    const { capabilities } = this.controller!;
    if (winner.kind === 'fault') return null;
    if (winner.kind === 'priority') return { kind: 'priority', approach: winner.approach };
    if (winner.kind === 'hold') {
      return offers(capabilities.holdPhases, winner.phase) ? { kind: 'hold', phase: winner.phase } : null;
    }

    const weights = winner.kind === 'strategy' ? winner.claim.approachWeights : undefined;
    const adaptive =
      winner.kind === 'strategy' ? winner.over === 'adaptive' : winner.kind === 'base' && winner.mode === 'adaptive';
    if (adaptive ? this.hasLiveSensing : this.steersBySensors) {
      // In a corridor, the sensors share out the green around its wave.
      return this.watch.control.decide(weights, this.corridorFits ? this.corridor!.timing : undefined);
    }
    if (!capabilities.timing) return null;

    if (!this.timed || nowMs >= this.timed.untilMs) {
      const { greensSec, offsetSec } = this.timingFor(winner, adaptive && capabilities.adaptive !== 'none');
      const timing = { greensSec, offsetSec };
      // A controller that takes only timings cannot store the plan, so it is sent even the plan's own.
      const storesPlan = capabilities.adaptive === 'phases';
      const isOwnPlan =
        storesPlan && winner.kind === 'base' && isDeepStrictEqual(timing, timingOf(planInUse(this.settings).plan));
      const untilMs = nowMs + 1000 * cycleSecOf(this.plan, greensSec);
      this.timed = { request: isOwnPlan ? null : { kind: 'timing', timing }, untilMs };
    }
    return this.timed.request;
  }

  /** A claim made for an earlier plan may no longer fit. Its weights still say what it was meant to do. */
  private timingFor(winner: Winner, adaptive: boolean): Timing {
    const tuned = (weights?: number[]) => tuneSplits(this.plan, this.watch.load(), weights);
    if (winner.kind === 'strategy') {
      return this.fits(winner.claim.timing) ? winner.claim.timing : tuned(winner.claim.approachWeights);
    }
    return adaptive && this.watch.picture.sensing !== 'none' ? tuned() : this.ownTiming;
  }

  private fits(timing: Timing): boolean {
    return validateTiming(this.plan, timing).length === 0;
  }
}
