// A signal controller. It takes requests from the centre, but it alone decides when a change is safe.
import { refuseProblems, timingOf, validatePlan, validateTiming } from '@traffic/core/plans';
import type { ControllerState, ControlRequest, Phase, SignalPlan, Stage } from '@traffic/core/plans';
import { ConflictMonitor } from './conflict-monitor';
import { Sequencer } from './sequencer';
import { allRedStage, priorityStage } from './stages';
import { TimedGreens } from './timed-green';
import { WaitGuard } from './wait-guard';

export type RequestRefusal = 'fault' | 'local_control' | 'expired' | 'invalid';

/** A request ends by then whatever expiry it names, so that no mistake at the centre holds a junction for good. */
const longestSec: Record<ControlRequest['kind'], number> = { timing: 3600, phase: 120, hold: 1800, priority: 120 };

/** Everything that follows from one plan. */
function equip(plan: SignalPlan) {
  refuseProblems(validatePlan(plan));
  const approaches = new Set(plan.groups.flatMap((group) => group.approach ?? []));
  return {
    plan,
    allRed: allRedStage(plan),
    priorityStages: new Map([...approaches].map((approach) => [approach, priorityStage(plan, approach)])),
    ownGreens: new TimedGreens(plan, timingOf(plan)),
    waits: new WaitGuard(plan),
    monitor: new ConflictMonitor(plan.conflicts),
  };
}

export class Cabinet {
  private kit: ReturnType<typeof equip>;
  private nextKit: ReturnType<typeof equip> | null = null;
  private sequencer: Sequencer | null = null;
  private asked: ControlRequest | null = null;
  private askedGreens: TimedGreens | null = null;
  /** The phase that the running change left on request. Until its clearance ends, a later request may name another target. */
  private leftOnRequest: number | null = null;
  private fault: ControllerState['fault'] = null;

  /** Throws a refusal for an unsafe plan. */
  constructor(plan: SignalPlan) {
    this.kit = equip(plan);
  }

  /** The plan that is running. */
  get plan(): SignalPlan {
    return this.kit.plan;
  }

  /** Replaces the request before it. Returns null when it is accepted. */
  request(request: ControlRequest, nowMs: number): RequestRefusal | null {
    if (this.fault) return this.fault === 'local_control' ? 'local_control' : 'fault';
    if (!(request.expiresAtMs > nowMs)) return 'expired';
    const { plan, priorityStages } = this.nextKit ?? this.kit;
    const valid =
      request.kind === 'timing'
        ? validateTiming(plan, request.timing).length === 0
        : request.kind === 'priority'
          ? priorityStages.get(request.approach)
          : plan.phases[request.phase];
    if (!valid) return 'invalid';
    this.asked = { ...request, expiresAtMs: Math.min(request.expiresAtMs, nowMs + longestSec[request.kind] * 1000) };
    this.askedGreens = request.kind === 'timing' ? new TimedGreens(plan, request.timing) : null;
    return null;
  }

  /** Back to its own plan. */
  release(): void {
    this.asked = this.askedGreens = null;
  }

  /** A different plan takes over through all-red, and ends the request in force. Throws a refusal for an unsafe one. */
  loadPlan(plan: SignalPlan): void {
    if (JSON.stringify(plan) === JSON.stringify((this.nextKit ?? this.kit).plan)) return;
    this.nextKit = equip(plan);
    this.release();
  }

  /** A hardware or conflict fault clears the junction to all-red. Under local control it runs its own plan. */
  setFault(fault: ControllerState['fault']): void {
    this.fault = fault;
    if (fault) this.release();
  }

  /** Call it once a second. `waiting` says by group whether anyone stands at it; without it, someone always does. */
  tick(nowMs: number, waiting?: boolean[]): ControllerState {
    const nowSec = Math.floor(nowMs / 1000);
    if (this.asked && this.asked.expiresAtMs <= nowMs) this.release();
    const sequencer = this.advance(nowSec);
    const { plan, monitor, waits, priorityStages } = this.kit;
    let lamps = sequencer.show();
    if (!monitor.accepts(lamps)) {
      this.setFault('conflict');
      this.sequencer = new Sequencer(plan, this.kit.allRed);
      lamps = this.sequencer.show();
    }
    waits.count(lamps, waiting);
    const { stage, clearing, shownSec } = this.sequencer!;
    return {
      lamps,
      phase: this.phaseOf(stage),
      stage: clearing ? 'clearance' : 'green',
      stageSec: shownSec - 1,
      following: this.asked?.kind ?? 'own_plan',
      priorityApproach: [...priorityStages].find(([, priority]) => priority === stage)?.[0] ?? null,
      fault: this.fault,
    };
  }

  private advance(nowSec: number): Sequencer {
    if (this.nextKit && (!this.sequencer || (this.sequencer.stage === this.kit.allRed && this.sequencer.mayLeave))) {
      [this.kit, this.nextKit, this.sequencer] = [this.nextKit, null, null];
    }
    const { plan, ownGreens } = this.kit;
    const override = this.override();
    this.sequencer ??= new Sequencer(plan, override ?? plan.phases[(this.askedGreens ?? ownGreens).phaseAt(nowSec)]!);
    if (override) {
      this.leftOnRequest = null;
      this.sequencer.moveTo(override);
    } else if (this.sequencer.mayLeave) {
      const next = this.nextPhase(this.sequencer, nowSec);
      this.leftOnRequest = next === this.askedPhase ? this.phaseOf(this.sequencer.stage) : null;
      this.sequencer.moveTo(plan.phases[next]!);
    } else if (this.sequencer.cleared) this.redirect(this.sequencer);
    return this.sequencer;
  }

  private get askedPhase(): number | null {
    return this.asked?.kind === 'phase' ? this.asked.phase : null;
  }

  /** Once in a change, and never back to the phase that it left. */
  private redirect(sequencer: Sequencer): void {
    const { askedPhase, leftOnRequest, kit } = this;
    this.leftOnRequest = null;
    if (askedPhase === null || leftOnRequest === null || askedPhase === leftOnRequest) return;
    const to = kit.plan.phases[askedPhase]!;
    if (kit.waits.allowsGreenIn(sequencer.changeTo(to).clearance.totalSec, askedPhase)) sequencer.moveTo(to);
  }

  /** What is shown regardless of maximum greens and of who waits. */
  private override(): Stage | null {
    if (this.nextKit || this.fault === 'conflict' || this.fault === 'hardware') return this.kit.allRed;
    if (this.asked?.kind === 'priority') return this.kit.priorityStages.get(this.asked.approach)!;
    return this.asked?.kind === 'hold' ? this.kit.plan.phases[this.asked.phase]! : null;
  }

  private nextPhase({ stage, shownSec }: Sequencer, nowSec: number): number {
    const { waits, ownGreens } = this.kit;
    const current = this.phaseOf(stage);
    const { askedPhase } = this;
    if (current === null) return waits.longestWait() ?? askedPhase ?? 0;
    let wanted: number;
    if (askedPhase === null) {
      const greenSec = (this.askedGreens ?? ownGreens).greenSec(current, nowSec - shownSec);
      wanted = shownSec < greenSec ? current : waits.after(current);
    } else {
      const maxedOut = askedPhase === current && shownSec >= (stage as Phase).maxGreenSec;
      wanted = maxedOut ? (waits.longestWait() ?? current) : askedPhase;
    }
    if (waits.allows(current, wanted)) return wanted;
    const longest = waits.longestWait() ?? waits.after(current);
    return [longest, waits.after(current)].find((phase) => waits.allows(current, phase)) ?? longest;
  }

  private phaseOf(stage: Stage): number | null {
    const phase = this.kit.plan.phases.indexOf(stage as Phase);
    return phase < 0 ? null : phase;
  }
}
