// A signal controller on RSMP: the protocol around a cabinet, which keeps the safety rules by itself.
import { rsmpBoolean, type RsmpMessage, type StatusValue } from '@traffic/contract/rsmp';
import type { RsmpMapping } from '@traffic/contract/rsmp-mapping';
import type { ControllerState, Lamp, SensorReport, SignalPlan } from '@traffic/core/plans';
import { Cabinet } from '../controller';
import { Registers } from './registers';
import { SiteLink } from './site-link';

const LAMP_CHARACTERS: Record<Lamp, string> = { protected: '1', permissive: '1', yellow: 'N', red: 'B' };
const LOOP_REACH_M = 5;
// Renewed each second for as long as the registers ask for it.
const REQUEST_LIFE_MS = 2_000;

type StatusKey = { sCI: string; n: string };

export class SimulatedRsmpController {
  readonly link: SiteLink;
  state: ControllerState | null = null;
  /** Commands that it acknowledges and then ignores. */
  readonly ignored = new Set<string>();
  /** Commands and statuses that it does not have. */
  readonly unsupported = new Set<string>();
  private readonly cabinet: Cabinet;
  private readonly registers: Registers;
  private readonly subscribed = new Map<string, StatusKey & { sent?: string }>();
  private readonly nowMs: () => number;
  private fault: ControllerState['fault'] = null;
  private detectors = '';
  private inContactAtMs: number;

  /** `programme` is how the plan was put into this cabinet; the centre's mapping should say the same. */
  constructor(
    { host, port, nowMs = Date.now }: { host: string; port: number; nowMs?: () => number },
    readonly plan: SignalPlan,
    private readonly programme: RsmpMapping,
  ) {
    this.nowMs = nowMs;
    this.inContactAtMs = nowMs();
    this.cabinet = new Cabinet(plan);
    this.registers = new Registers(plan, programme);
    const site = {
      established: () => {
        this.subscribed.clear();
        this.sendHealth();
      },
      answer: (message: RsmpMessage) => this.answer(message),
    };
    this.link = new SiteLink({ host, port, siteId: programme.siteId }, site, () => this.timestamp());
  }

  setFault(fault: ControllerState['fault']): void {
    this.fault = fault;
    this.cabinet.setFault(fault);
    this.sendHealth();
  }

  /** Runs the lamps for one second. `reports` say where the vehicles are, which sets its loops. */
  tick(reports: SensorReport[] = [], waitingByGroup?: boolean[]): ControllerState {
    const nowMs = this.nowMs();
    if (this.link.established) this.inContactAtMs = nowMs;
    const request = this.registers.request(nowMs, nowMs - this.inContactAtMs);
    if (!request || this.cabinet.request({ ...request, expiresAtMs: nowMs + REQUEST_LIFE_MS }, nowMs))
      this.cabinet.release();
    this.state = this.cabinet.tick(nowMs, waitingByGroup);
    this.detectors = textOf(this.programme.detectors, (loop) => {
      const vehicles = reports.find(({ approach }) => approach === loop.approach)?.vehicles ?? [];
      // A second's travel counts too, or fast vehicles would jump over the loop between ticks.
      const covered = vehicles.some(({ lane, distanceM, speedKmh }) => {
        const aheadM = distanceM - loop.distanceM;
        return lane === loop.lane && aheadM >= 0 && aheadM < Math.max(LOOP_REACH_M, speedKmh / 3.6);
      });
      return [loop.logic, covered ? '1' : '0'];
    });
    for (const update of this.updates()) this.link.send(update);
    return this.state;
  }

  statuses(): Record<string, StatusValue> {
    const lamps = this.state?.lamps ?? [];
    return {
      ...this.registers.statuses(),
      S0001: textOf(this.programme.groups, ({ position }, group) => [position, LAMP_CHARACTERS[lamps[group] ?? 'red']]),
      S0002: this.detectors,
      S0007: rsmpBoolean(true),
      S0008: rsmpBoolean(this.fault === 'local_control'),
      S0011: rsmpBoolean(false),
    };
  }

  private timestamp = () => new Date(this.nowMs()).toISOString();

  private sendHealth(): void {
    if (!this.link.established) return;
    const { componentId: cId } = this.programme;
    const local = this.fault === 'local_control';
    const broken = this.fault !== null && !local;
    const se = [local, false, broken, false, false, true, false, false];
    this.link.send({ type: 'AggregatedStatus', cId, aSTS: this.timestamp(), fP: null, fS: null, se });
    const alarm = {
      aCId: 'A0001',
      xACId: '',
      aSp: 'Issue',
      ack: 'notAcknowledged',
      sS: 'notSuspended',
      cat: 'D',
      pri: '1',
    };
    this.link.send({
      type: 'Alarm',
      cId,
      ...alarm,
      aS: broken ? 'Active' : 'inActive',
      aTs: this.timestamp(),
      rvs: [],
    });
  }

  private report(type: 'StatusResponse' | 'StatusUpdate', keys: StatusKey[]): object {
    const values = this.statuses();
    const sS = keys.map(({ sCI, n }) => ({ sCI, n, s: values[sCI], q: 'recent' }));
    return { type, cId: this.programme.componentId, sTs: this.timestamp(), sS };
  }

  private updates(): object[] {
    const values = this.statuses();
    const changed = [...this.subscribed.values()].filter(({ sCI, sent }) => sent !== JSON.stringify(values[sCI]));
    for (const subscription of changed) subscription.sent = JSON.stringify(values[subscription.sCI]);
    return changed.length > 0 && this.link.established ? [this.report('StatusUpdate', changed)] : [];
  }

  private answer(message: RsmpMessage): object[] {
    if (message.type === 'CommandRequest') {
      const code = message.arg[0]!.cCI;
      if (this.unsupported.has(code)) throw new Error(`Unknown command ${code}`);
      const values = Object.fromEntries(message.arg.map(({ n, v }) => [n, v]));
      if (!this.ignored.has(code)) this.registers.write(code, values, this.nowMs());
      const rvs = message.arg.map(({ cCI, n, v }) => ({ cCI, n, v, age: 'recent' }));
      return [{ type: 'CommandResponse', cId: message.cId, cTS: this.timestamp(), rvs }, ...this.updates()];
    }
    if (message.type !== 'StatusRequest' && message.type !== 'StatusSubscribe') return [];
    const unknown = message.sS.find(({ sCI }) => this.unsupported.has(sCI) || !(sCI in this.statuses()));
    if (unknown) throw new Error(`Unknown status ${unknown.sCI}`);
    if (message.type === 'StatusRequest') return [this.report('StatusResponse', message.sS)];
    for (const key of message.sS) this.subscribed.set(key.sCI, { ...key });
    return this.updates();
  }
}

/** One character for each numbered thing, with a dash where there is none. */
function textOf<Item>(items: Item[], describe: (item: Item, index: number) => [position: number, character: string]) {
  const characters = new Map(items.map(describe));
  return Array.from({ length: Math.max(0, ...characters.keys()) }, (_, index) => characters.get(index + 1) ?? '-').join(
    '',
  );
}
