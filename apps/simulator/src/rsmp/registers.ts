// What RSMP commands change in a controller, and what the controller makes of it. As in a real one, inputs, routes
// and the chosen plan stay until they are changed; only the limits programmed into the cabinet end their effect.
import type { SignalRequest } from '@traffic/contract/field';
import { rsmpBoolean, type StatusValue } from '@traffic/contract/rsmp';
import type { RsmpMapping } from '@traffic/contract/rsmp-mapping';
import { cycleSecOf, type SignalPlan, type Timing } from '@traffic/core/plans';

const OWN_TIME_PLAN = 1;
const PRIORITY_STALE_MS = 120_000;

type Arguments = Record<string, string | undefined>;

export class Registers {
  private planCommanded = false;
  private fixedTime = false;
  private readonly bands = new Map<number, number>();
  private offsetSec = 0;
  private cycleSec: number;
  private fallbackMin = 0;
  /** Each with the time at which it was switched on. */
  private readonly inputs = new Map<number, number>();
  private readonly routes = new Map<number, number>();
  private readonly priorities = new Map<string, { approach: number; sinceMs: number }>();

  constructor(
    private readonly plan: SignalPlan,
    private readonly programme: RsmpMapping,
  ) {
    this.cycleSec = Math.round(cycleSecOf(plan));
  }

  /** Throws for a command that it refuses. */
  write(code: string, values: Arguments, nowMs: number): void {
    if (code === 'M0022') return this.changePriority(values, nowMs);
    if (values.securityCode !== this.programme.securityCode)
      throw new Error(`Wrong security code ${values.securityCode}`);
    const planNumber = values.timeplan ?? values.plan;
    if (planNumber && Number(planNumber) !== this.programme.timePlan)
      throw new Error(`Unknown time plan ${planNumber}`);
    const { status = '' } = values;
    const on = status === rsmpBoolean(true);
    const toggle = (active: Map<number, number>, id: number) =>
      on ? active.set(id, active.get(id) ?? nowMs) : active.delete(id);
    const setBands = () =>
      status.split(',').forEach((band) => this.bands.set(...(band.split('-').map(Number) as [number, number])));
    const changes: Record<string, () => unknown> = {
      M0002: () => (this.planCommanded = on),
      M0005: () => toggle(this.routes, Number(values.emergencyroute)),
      M0006: () => toggle(this.inputs, Number(values.input)),
      M0007: () => (this.fixedTime = on),
      M0014: setBands,
      M0015: () => (this.offsetSec = Number(status)),
      M0018: () => (this.cycleSec = Number(status)),
      M0023: () => (this.fallbackMin = Number(status)),
    };
    if (!changes[code]) throw new Error(`Unknown command ${code}`);
    changes[code]();
  }

  statuses(): Record<string, StatusValue> {
    const { timePlan } = this.programme;
    const inputCount = Math.max(0, ...this.inputs.keys());
    return {
      S0003: Array.from({ length: inputCount + 1 }, (_, index) => (this.inputs.has(index + 1) ? '1' : '0')).join(''),
      S0009: rsmpBoolean(this.fixedTime),
      S0014: String(this.planCommanded ? timePlan : OWN_TIME_PLAN),
      S0023: [...this.bands].map(([band, extensionSec]) => `${timePlan}-${band}-${extensionSec}`).join(),
      S0024: `${timePlan}-${this.offsetSec}`,
      S0028: `${timePlan}-${this.cycleSec}`,
      S0033: [...this.priorities].map(([r, { sinceMs }]) => ({
        r,
        t: new Date(sinceMs).toISOString(),
        s: 'activated',
      })),
      S0034: String(this.fallbackMin),
      S0035: [...this.routes.keys()].map((id) => ({ id: String(id) })),
    };
  }

  /** Lets time pass, and returns what the lamps should do now. */
  request(nowMs: number, supervisorAwayMs: number): SignalRequest | null {
    const { phases, approaches, cabinetLimitSec } = this.programme;
    if (this.fallbackMin > 0 && supervisorAwayMs >= this.fallbackMin * 60_000) this.planCommanded = false;
    for (const [id, { sinceMs }] of this.priorities)
      if (nowMs - sinceMs >= PRIORITY_STALE_MS) this.priorities.delete(id);
    const lasts = (active: Map<number, number>, id: number | null) =>
      nowMs - (active.get(id ?? 0) ?? -Infinity) < 1000 * (cabinetLimitSec ?? 0);

    const approach =
      [...this.priorities.values()].at(-1)?.approach ?? approaches.findIndex(({ route }) => lasts(this.routes, route));
    if (approach >= 0) return { kind: 'priority', approach };
    const phase = phases.findIndex(({ holdInput }) => lasts(this.inputs, holdInput));
    if (phase >= 0) return { kind: 'hold', phase };
    return this.planCommanded ? { kind: 'timing', timing: this.timing() } : null;
  }

  private timing(): Timing {
    const { phases } = this.programme;
    const banded = phases.map(({ band, baseGreenSec }) =>
      band === null ? 0 : baseGreenSec + (this.bands.get(band) ?? 0),
    );
    const restSec = this.cycleSec - cycleSecOf(this.plan, banded);
    return {
      greensSec: banded.map((greenSec, phase) => (phases[phase]!.band === null ? restSec : greenSec)),
      offsetSec: (this.cycleSec - this.offsetSec) % this.cycleSec,
    };
  }

  private changePriority({ requestId = '', type, signalGroupId }: Arguments, nowMs: number): void {
    if (type === 'cancel') this.priorities.delete(requestId);
    if (type !== 'new') return;
    const approach = this.programme.approaches.findIndex((mapped) => mapped.signalGroupId === signalGroupId);
    if (approach < 0) throw new Error(`Unknown signal group ${signalGroupId}`);
    this.priorities.set(requestId, { approach, sinceMs: nowMs });
  }
}
