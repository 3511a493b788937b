// What a controller has said of itself. Messages from its outage buffer are history: only the newest word counts.
import { storableText } from '@traffic/contract/common';
import type { DeviceFault } from '@traffic/contract/field';
import type { RsmpMessage, StatusValue } from '@traffic/contract/rsmp';

/** The statuses that are read, each with the name of its value. */
export const statuses = {
  lamps: { sCI: 'S0001', n: 'signalgroupstatus' },
  detectors: { sCI: 'S0002', n: 'detectorlogicstatus' },
  inputs: { sCI: 'S0003', n: 'inputstatus' },
  switchedOn: { sCI: 'S0007', n: 'status' },
  manualControl: { sCI: 'S0008', n: 'status' },
  fixedTime: { sCI: 'S0009', n: 'status' },
  yellowFlash: { sCI: 'S0011', n: 'status' },
  timePlan: { sCI: 'S0014', n: 'status' },
  bands: { sCI: 'S0023', n: 'status' },
  offsets: { sCI: 'S0024', n: 'status' },
  cycles: { sCI: 'S0028', n: 'status' },
  priorities: { sCI: 'S0033', n: 'status' },
  fallback: { sCI: 'S0034', n: 'status' },
  routes: { sCI: 'S0035', n: 'emergencyroutes' },
} as const;
export type StatusName = keyof typeof statuses;

const statusNames = Object.keys(statuses) as StatusName[];
const MAX_ALARMS = 2_000;
const MAX_FAULTS = 20;

export class SitePicture {
  private readonly values = new Map<StatusName, { value: StatusValue; at: string }>();
  private readonly alarms = new Map<string, { active: boolean; urgent: boolean; at: string }>();
  private localMode = { on: false, at: '' };

  /** Returns the statuses that it brought up to date. */
  take(message: RsmpMessage): StatusName[] {
    if (message.type === 'AggregatedStatus' && message.aSTS >= this.localMode.at) {
      this.localMode = { on: message.se[0]!, at: message.aSTS };
    }
    if (message.type === 'Alarm' && message.aS && message.aTs) {
      const key = `${message.aCId} ${message.cId}`;
      const known = this.alarms.get(key);
      if (known ? message.aTs >= known.at : this.alarms.size < MAX_ALARMS) {
        this.alarms.set(key, { active: message.aS === 'Active', urgent: message.pri === '1', at: message.aTs });
      }
    }
    if (message.type !== 'StatusUpdate' && message.type !== 'StatusResponse') return [];

    return message.sS.flatMap(({ sCI, n, s: value, q }) => {
      const name = statusNames.find((known) => statuses[known].sCI === sCI && statuses[known].n === n);
      // An answer is current whatever its timestamp, even after the controller's clock was set back.
      const isHistory = message.type === 'StatusUpdate' && message.sTs < (this.values.get(name!)?.at ?? '');
      if (!name || q === 'old' || isHistory) return [];
      this.values.set(name, { value, at: message.sTs });
      return [name];
    });
  }

  knows = (name: StatusName): boolean => this.values.get(name)?.value != null;

  text(name: StatusName): string {
    const value = this.values.get(name)?.value;
    return typeof value === 'string' ? value : '';
  }

  list(name: StatusName): Record<string, string>[] {
    const value = this.values.get(name)?.value;
    return Array.isArray(value) ? value : [];
  }

  /** A controller with several intersections lists a value for each. */
  isAny = (name: StatusName, value: 'True' | 'False'): boolean => this.text(name).split(',').includes(value);

  /** The last number of the last entry that starts with `key`, in a table such as "1-2-5,1-1-7". */
  lookUp(name: StatusName, ...key: number[]): number | undefined {
    const entries = this.text(name)
      .split(',')
      .map((entry) => entry.split('-').map(Number));
    return entries.findLast((entry) => key.every((part, index) => entry[index] === part))?.[key.length];
  }

  get localControl(): boolean {
    return this.localMode.on || this.isAny('manualControl', 'True');
  }

  get faults(): DeviceFault[] {
    const alarms = [...this.alarms].filter(([, { active }]) => active);
    return [
      ...(this.isAny('yellowFlash', 'True') ? [{ code: 'yellow_flash', major: true }] : []),
      ...(this.isAny('switchedOn', 'False') ? [{ code: 'dark', major: true }] : []),
      ...alarms.map(([key, { urgent }]) => ({ code: storableText(key, 60), major: urgent })),
    ]
      .sort((a, b) => Number(b.major) - Number(a.major))
      .slice(0, MAX_FAULTS);
  }
}
