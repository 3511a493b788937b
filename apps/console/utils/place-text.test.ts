import { parsePlace } from './place-text';

test.each(['40.99, 29.03', '40.99,29.03', ' 40,99 29,03 ', '40,99; 29,03', '40,99, 29,03', '(40.99°, 29.03°)'])(
  '%s is one place',
  (text) => {
    expect(parsePlace(text)).toEqual([29.03, 40.99]);
  },
);

test.each(['', '40,99', '40.99', '140.99, 29.03', 'Kadıköy'])('"%s" is no place', (text) => {
  expect(parsePlace(text)).toBeUndefined();
});
