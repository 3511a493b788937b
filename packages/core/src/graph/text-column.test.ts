import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findTexts, TextColumnBuilder, textColumnOf, textsOf } from './text-column';

const text = fc.string({ unit: fc.constantFrom(...'a1İ€🚑\0\ufeff'), maxLength: 8 });

test('gives back every text, also after some are replaced and others added', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(text, fc.option(text))), fc.array(text), (changes, added) => {
      const before = textColumnOf(changes.map(([old]) => old));
      const after = new TextColumnBuilder(changes.length + added.length);
      changes.forEach(([, replacement], index) => {
        if (replacement === null) return;
        after.copyUpTo(before, index);
        after.add(replacement);
      });
      after.copyUpTo(before, changes.length);
      for (const each of added) after.add(each);

      expect(textsOf(before)).toEqual(changes.map(([old]) => old));
      expect(after.finish()).toEqual(textColumnOf([...changes.map(([old, now]) => now ?? old), ...added]));
    }),
    { seed: 1 },
  );
});

test('finds the wanted texts that are there, and no others', () => {
  fc.assert(
    fc.property(fc.uniqueArray(text), fc.array(text), (texts, others) => {
      const wanted = [...texts.filter((_, index) => index % 2), ...others];
      const there = wanted.filter((each) => texts.includes(each));
      expect(findTexts(textColumnOf(texts), wanted)).toEqual(new Map(there.map((each) => [each, texts.indexOf(each)])));
    }),
    { seed: 1 },
  );
});
