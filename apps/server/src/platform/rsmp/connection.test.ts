import { frameOf } from '@traffic/contract/rsmp';
import fc from 'fast-check';
import type { Socket } from 'node:net';
import { Duplex } from 'node:stream';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import type { Logger } from '../log';
import { RsmpConnection } from './connection';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function connected() {
  const [written, reasons] = [[] as string[], [] as string[]];
  const write = (chunk: Buffer, _: unknown, done: () => void) => (written.push(chunk.toString()), done());
  const socket = Object.assign(new Duplex({ read() {}, write }), { setNoDelay: () => socket });
  const note = ({ reason }: { reason: string }) => reasons.push(reason);
  const connection = new RsmpConnection(socket as unknown as Socket, { warn: note, info: note } as unknown as Logger);
  return { connection, written, reasons, receive: (text: string) => socket.emit('data', text) };
}

const watchdog = { type: 'Watchdog', mId: 'w', wTs: '2026-10-05T05:14:00.000Z' };

test('an ack is awaited for 30 s of silence, and for 5 minutes of a backlog', async () => {
  const [silent, busy] = [connected(), connected()];
  for (const { connection } of [silent, busy]) connection.send({ type: 'Watchdog' }).catch(() => {});
  const closedAfter = async (seconds: number) => {
    for (let second = 0; second < seconds; second++) {
      busy.receive(frameOf(watchdog));
      await vi.advanceTimersByTimeAsync(1000);
    }
    return [silent, busy].map(({ reasons }) => reasons.length);
  };
  expect(await closedAfter(30)).toEqual([0, 0]);
  expect(await closedAfter(1)).toEqual([1, 0]);
  expect(await closedAfter(270)).toEqual([1, 1]);
  expect(silent.reasons).toEqual(['A message was not acknowledged in time']);
});

test('a corrupted stream is answered or closed with one logged reason, which never quotes it', () => {
  const stream = [watchdog, { type: 'CommandResponse', mId: 'c', cId: 'TC', v: 'secret-4711' }].map(frameOf).join('');
  const damage = fc.record({
    at: fc.nat(stream.length - 2),
    cut: fc.nat(8),
    text: fc.oneof(fc.string({ unit: 'binary', maxLength: 4 }), fc.constantFrom('\f', '"', '{', '[', 'null\f')),
  });
  fc.assert(
    fc.property(fc.array(damage, { maxLength: 3 }), (damages) => {
      const { receive, written, reasons } = connected();
      receive(damages.reduce((all, { at, cut, text }) => all.slice(0, at) + text + all.slice(at + cut), stream));
      receive(`\f${frameOf({ ...watchdog, mId: 'last' })}`);
      const answeredLast = written.at(-1)?.includes('"oMId":"last"') ?? false;
      expect(reasons).toEqual(answeredLast ? [] : [expect.stringMatching(/^A message is not (JSON|RSMP)$/)]);
    }),
    { seed: 1, numRuns: 500 },
  );
});
