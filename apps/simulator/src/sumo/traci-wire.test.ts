import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bytes, command, int, text, TraciError, TraciReader, traciValue, type TraciValue } from './traci-wire';

const options = { seed: 11, numRuns: 500 };
const { value: anyValue } = fc.letrec<{ value: TraciValue }>((tie) => ({
  value: fc.oneof(
    { maxDepth: 3 },
    fc.double(),
    fc.string({ unit: 'grapheme' }),
    fc.array(tie('value'), { maxLength: 4 }),
  ),
}));
const encode = (value: TraciValue): Buffer =>
  Array.isArray(value)
    ? traciValue.compound(...value.map(encode))
    : typeof value === 'string'
      ? traciValue.text(value)
      : traciValue.double(value);

test('any value reads back as written, in a short command or a long one', () => {
  fc.assert(
    fc.property(anyValue, fc.nat(400), (value, idLength) => {
      const answer = command(0xb4, bytes(0x40), text('v'.repeat(idLength)), encode(value));
      expect(new TraciReader(answer).variable()).toEqual(value);
    }),
    options,
  );
});

test('a refused command throws with SUMO’s words', () => {
  expect(() => new TraciReader(command(0xc2, bytes(0xff), text('Unknown signal'))).status()).toThrow('Unknown signal');
});

test('random, cut or corrupted bytes either read or throw a TraciError', () => {
  const damaged = fc.tuple(anyValue, fc.nat(), fc.nat(255), fc.nat()).map(([value, at, byte, length]) => {
    const row = [text('car'), bytes(0x40, 0), encode(value)];
    const answer = command(0x9b, text(''), bytes(0xa4, 1), int(1), ...row);
    answer[at % answer.length] = byte;
    return answer.subarray(0, 1 + (length % (2 * answer.length)));
  });
  fc.assert(
    fc.property(
      fc.oneof(fc.uint8Array(), damaged),
      fc.constantFrom('value', 'variable', 'context', 'status'),
      (input, part) => {
        try {
          new TraciReader(Buffer.from(input))[part]();
        } catch (error) {
          expect(error).toBeInstanceOf(TraciError);
        }
      },
    ),
    options,
  );
});

test('a huge count and endless nesting are refused at once', () => {
  expect(() => new TraciReader(Buffer.concat([bytes(0x0e), int(2 ** 31 - 1)])).value()).toThrow(TraciError);
  const nested = Buffer.concat(Array(50_000).fill(Buffer.concat([bytes(0x0f), int(1)])));
  expect(() => new TraciReader(nested).value()).toThrow(TraciError);
});
