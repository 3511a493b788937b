import { expect, test } from 'vitest';
import { searchKey } from './search-key';

test.each([
  ['inonu', 'İnönü'],
  ['KIZILAY', 'Kızılay'],
  [' bagdat ', 'Bağdat'],
  ['CESME', 'Çeşme'],
])('%s finds %s', (typed, name) => {
  expect(searchKey(typed)).toBe(searchKey(name));
});
