// A signal controller on MQTT: the protocol around a cabinet, which keeps the safety rules by itself.
import type { FieldStatus, Order, RefusalReason } from '@traffic/contract/field';
import { validatePlan, type ControllerState, type SensorReport, type SignalPlan } from '@traffic/core/plans';
import { Cabinet } from '../controller';
import { DeviceLink, type DeviceAddress } from './device-link';

export class SimulatedController {
  readonly link: DeviceLink;
  /** As of the last tick; null until it has a plan. */
  state: ControllerState | null = null;
  private cabinet: Cabinet | undefined;
  private planVersion: string | null = null;
  private fault: ControllerState['fault'] = null;
  private sentLamps = '';

  /** Without `installedPlan` it stays dark until the centre sends one. */
  constructor(address: DeviceAddress, installedPlan?: SignalPlan) {
    this.cabinet = installedPlan && new Cabinet(installedPlan);
    this.link = new DeviceLink(address, {
      obey: (order, expiresAtMs) => this.obey(order, expiresAtMs),
      lapse: () => this.cabinet?.release(),
      status: () => this.status(),
      onStatus: () => this.sendLamps(),
    });
  }

  get plan(): SignalPlan | undefined {
    return this.cabinet?.plan;
  }

  setFault(fault: ControllerState['fault']): void {
    this.fault = fault;
    this.cabinet?.setFault(fault);
    this.link.dropOrder();
  }

  /** Runs the lamps for one second. `reports` are from the detectors wired to it. */
  tick(reports: SensorReport[] = [], waitingByGroup?: boolean[]): ControllerState | null {
    this.state = this.cabinet?.tick(this.link.nowMs(), waitingByGroup) ?? null;
    this.fault = this.state?.fault ?? this.fault;
    this.link.tick();
    if (JSON.stringify({ ...this.state, stageSec: 0 }) !== this.sentLamps) this.sendLamps();
    if (reports.length > 0) this.link.send('sensors', { reports });
    return this.state;
  }

  private sendLamps(): void {
    if (!this.state) return;
    const { fault, ...lamps } = this.state;
    this.sentLamps = JSON.stringify({ ...this.state, stageSec: 0 });
    this.link.send('lamps', lamps);
  }

  private status(): Partial<FieldStatus> {
    const { fault, planVersion } = this;
    const localControl = fault === 'local_control';
    return { planVersion, localControl, faults: fault && !localControl ? [{ code: fault, major: true }] : [] };
  }

  private obey(order: Order, expiresAtMs: number): RefusalReason | null {
    if (order.type === 'plan') {
      if (validatePlan(order.plan).length > 0) return 'unsafe';
      this.cabinet ??= new Cabinet(order.plan);
      this.cabinet.loadPlan(order.plan);
      this.cabinet.setFault(this.fault);
      this.planVersion = order.planVersion;
      return null;
    }
    if (order.type !== 'control') return 'unsupported';
    if (order.request === null) {
      this.cabinet?.release();
      return null;
    }
    if (!this.cabinet || order.planVersion !== this.planVersion) return 'unknown_plan';
    const refusal = this.cabinet.request({ ...order.request, expiresAtMs }, this.link.nowMs());
    return refusal === 'invalid' ? 'unsafe' : refusal;
  }
}
