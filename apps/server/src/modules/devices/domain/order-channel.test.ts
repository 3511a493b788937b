import type { Order } from '@traffic/contract/field';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { OrderChannel } from './order-channel';

const limit = (limitKmh: number | null): Order => ({ type: 'limit', limitKmh });

/** A channel, and a sign at the far end of a line that can lose messages. */
function wiredSign() {
  const sent: { id: string; order: Order; expiresAtMs: number }[] = [];
  const channel = new OrderChannel({
    send: (order, expiresAtMs) => sent[sent.push({ id: String(sent.length), order, expiresAtMs }) - 1]!.id,
    record() {},
  });
  const sign = { nowMs: 0, delivered: 0, inForce: undefined as (typeof sent)[number] | undefined };
  const report = () =>
    channel.takeStatus(
      { commandId: sign.inForce?.id ?? null, planVersion: null, localControl: false, faults: [] },
      sign.nowMs,
    );

  function passSecond(loses?: 'commands' | 'acks') {
    sign.nowMs += 1000;
    if (sign.inForce && sign.inForce.expiresAtMs <= sign.nowMs) sign.inForce = undefined;
    for (const command of sent.slice(sign.delivered)) {
      sign.delivered++;
      if (loses === 'commands') continue;
      sign.inForce = command;
      if (loses !== 'acks') channel.takeAck({ commandId: command.id, accepted: true }, sign.nowMs);
    }
    if (sign.nowMs % 10_000 === 0) report();
    channel.sendWhatIsDue(sign.nowMs);
  }
  report();
  return { channel, sent, sign, passSecond, showing: () => sign.inForce?.order ?? limit(null) };
}

test('an ack that is late, repeated or for an older order never confirms a newer one', () => {
  const { channel, sent } = wiredSign();
  channel.want(limit(50), 0);
  const mark = channel.mark();
  channel.want(limit(null), 0);
  channel.takeAck({ commandId: sent[0]!.id, accepted: true }, 0);
  expect([channel.answer, channel.answerSince(mark)]).toEqual([undefined, null]);

  channel.takeAck({ commandId: sent[1]!.id, accepted: true }, 0);
  channel.takeAck({ commandId: sent[1]!.id, accepted: false, reason: 'fault' }, 0);
  expect(channel.answerSince(mark)).toEqual({ accepted: true });
});

test('a request waits until the controller has accepted the plan that it refers to', () => {
  const { channel, sent } = wiredSign();
  channel.wantPlan({ type: 'plan', planVersion: 'v2', plan: { groups: [], conflicts: [], phases: [], offsetSec: 0 } });
  channel.want({ type: 'control', planVersion: 'v2', request: { kind: 'hold', phase: 0 } }, 0);
  channel.takeAck({ commandId: '0', accepted: false, reason: 'unsafe' }, 0);
  expect(channel.answerSince(0)).toEqual({ accepted: false, reason: 'unsafe' });
  channel.sendWhatIsDue(15_000);
  channel.takeAck({ commandId: '1', accepted: true }, 15_000);
  expect(sent.map(({ order }) => order.type)).toEqual(['plan', 'plan', 'control']);
});

test('an order is renewed without a gap, and never past its end', () => {
  const { channel, sent, passSecond, showing } = wiredSign();
  const hold: Order = { type: 'control', planVersion: null, request: { kind: 'hold', phase: 0 } };
  channel.want(hold, 0, { untilMs: 200_000 });
  for (let second = 1; second < 260; second++) {
    passSecond();
    expect(showing()).toEqual(second < 200 ? hold : limit(null));
  }
  expect(sent.length).toBeLessThan(8);
});

test('an order whose end moves on each second is renewed halfway, in time to repeat a lost renewal', () => {
  const priority: Order = { type: 'control', planVersion: null, request: { kind: 'priority', approach: 0 } };
  for (let lostSecond = 1; lostSecond < 45; lostSecond++) {
    const { channel, sent, sign, passSecond, showing } = wiredSign();
    for (let second = 0; second < 60; second++) {
      channel.want(priority, sign.nowMs, { untilMs: sign.nowMs + 15_000 });
      passSecond(second === lostSecond ? 'commands' : undefined);
      expect(showing()).toEqual(priority);
    }
    expect(sent.length).toBeLessThan(10);
  }
});

test('whatever is lost, dropped or forgotten, a device ends up showing what is wanted', () => {
  const event = fc.oneof(
    fc.constantFrom(30, 50, null).map((limitKmh) => ({ wanted: limit(limitKmh) })),
    fc.record({
      loses: fc.constantFrom('commands' as const, 'acks' as const, undefined),
      seconds: fc.integer({ min: 1, max: 200 }),
    }),
    fc.constantFrom('power cut' as const, 'line drop' as const),
  );
  fc.assert(
    fc.property(fc.array(event, { maxLength: 25 }), (events) => {
      const { channel, sign, passSecond, showing } = wiredSign();
      channel.want(limit(null), 0);
      for (const happening of events) {
        if (happening === 'power cut') sign.inForce = undefined;
        else if (happening === 'line drop') channel.close();
        else if ('wanted' in happening) channel.want(happening.wanted, sign.nowMs);
        else for (let second = 0; second < happening.seconds; second++) passSecond(happening.loses);
      }
      for (let second = 0; second < 20; second++) passSecond();
      expect([showing(), channel.confirmed, channel.answer]).toEqual([
        channel.wanted,
        channel.wanted,
        { accepted: true },
      ]);
    }),
    { seed: 4, numRuns: 300 },
  );
});
