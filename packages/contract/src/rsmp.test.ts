import fc from 'fast-check';
import { expect, test } from 'vitest';
import { frameOf, frameSplitter, MAX_MESSAGE_CHARS, rsmpMessageSchema } from './rsmp';

test('messages come out whole and in order, however the stream is cut', () => {
  const messages = fc.array(fc.record({ text: fc.string({ unit: 'binary' }) }));
  fc.assert(
    fc.property(messages, fc.array(fc.nat(40)), (sent, sizes) => {
      // The specification allows empty frames, before and between messages.
      let stream = `\f${sent.map(frameOf).join('\f')}`;
      const split = frameSplitter();
      const frames = [...sizes, Infinity].flatMap((size) => {
        const read = stream.slice(0, size);
        stream = stream.slice(read.length);
        return split(read);
      });
      expect(frames.map((frame) => JSON.parse(frame).text)).toEqual(sent.map(({ text }) => text));
    }),
    { seed: 1 },
  );
});

test('a message that never ends is refused at the limit', () => {
  const split = frameSplitter();
  expect(split('x'.repeat(MAX_MESSAGE_CHARS))).toEqual([]);
  expect(() => split('x')).toThrow('longer than');
});

test('arbitrary JSON is understood or not, and never throws', () => {
  const types = fc.constantFrom(...rsmpMessageSchema.options.map(({ shape }) => shape.type.value));
  const fields = fc.dictionary(fc.constantFrom('mId', 'oMId', 'cId', 'sS', 'sTs', 'se', 'arg', 'RSMP'), fc.jsonValue());
  fc.assert(
    fc.property(types, fields, (type, rest) => {
      const { data } = rsmpMessageSchema.safeParse({ type, ...rest });
      expect(data?.type ?? type).toBe(type);
    }),
    { seed: 1, numRuns: 500 },
  );
});
