import { expect, test } from 'vitest';
import type { DeviceRecord } from './device-types';
import { FieldDevice } from './field-device';
import { OrderChannel } from './order-channel';

/** Returns the alerts raised, for one letter a second: well, silent, a minor fault (f) or a major one (F). */
function alertsOver(seconds: string, lastSeenMs: number | null = null): string[] {
  const channel = new OrderChannel({ send: () => '', record() {} });
  const device = new FieldDevice({} as DeviceRecord, { lastSeenMs, alerted: null, revertPending: false }, channel);
  return [...seconds].flatMap((letter, second) => {
    const faults = /f/i.test(letter) ? [{ code: 'lamp', major: letter === 'F' }] : [];
    if (letter !== 's')
      device.takeStatus({ commandId: null, planVersion: null, localControl: false, faults }, second * 1000);
    device.countSilentSecond();
    const news = device.alertDue(second * 1000);
    if (news) device.noteAlerted(news, second * 1000);
    return news ?? [];
  });
}

const silence = 's'.repeat(40);

test.each([
  ['a device that was never installed', silence, []],
  ['silence after contact', `w${silence}${silence}w`, ['no_contact', 'recovered']],
  ['a failed device that also falls silent', `wF${silence}Fw`, ['major_fault', 'recovered']],
  ['a minor fault hides no silence', `wf${silence}`, ['fault', 'no_contact']],
  ['a minor fault hides no major one', 'wffFF', ['fault', 'major_fault']],
  [
    'a major fault that comes and goes over a minor one',
    'fF'.repeat(100),
    ['fault', 'major_fault', 'fault', 'major_fault'],
  ],
  ['a device that returns with a fault', `w${silence}Fw`, ['no_contact', 'major_fault', 'recovered']],
  ['a fault that comes and goes', 'fw'.repeat(100) + 'w'.repeat(60), ['fault', 'recovered', 'fault', 'recovered']],
])('%s', (_, seconds, alerts) => {
  expect(alertsOver(seconds)).toEqual(alerts);
});

test('after a restart, a device has 30 s to be heard however long ago it was last seen', () => {
  expect(alertsOver('s'.repeat(29), -86_400_000)).toEqual([]);
  expect(alertsOver('s'.repeat(30), -86_400_000)).toEqual(['no_contact']);
});
