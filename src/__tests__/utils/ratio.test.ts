import fc from 'fast-check';

import { add, compare, divide, multiply, roundHalfUp, roundSignificant } from '@/utils/ratio';

const decimal = fc
  .tuple(fc.integer({ min: 1, max: 99_999_999 }), fc.integer({ min: 0, max: 12 }))
  .map(([digits, decimals]) => ({ value: Number(`${digits}e-${decimals}`), decimals }));

test('decimals add and multiply as they do on paper', () => {
  expect(compare(add(0.1, 0.2), 0.3)).toBe(0);
  expect(compare(multiply(1.1, 1.1), 1.21)).toBe(0);
});

test.each([
  [1.005, 2, 1.01],
  [1.004999, 2, 1],
  [2.5, 0, 3],
  [-2.5, 0, -3],
  [1.5e-7, 7, 2e-7],
  [1e21, 0, 1e21],
])('%p to %p decimals is %p', (value, decimals, rounded) => {
  expect(roundHalfUp(value, decimals)).toBe(rounded);
});

test.each([
  [divide(1, 35), 0.0286],
  [divide(2000, 3), 667],
  [12345.6, 12346],
  [0, 0],
])('three significant figures never cost a whole digit (%#)', (value, rounded) => {
  expect(roundSignificant(value, 3)).toBe(rounded);
});

test('dividing undoes multiplying, to the last decimal', () => {
  fc.assert(
    fc.property(decimal, decimal, (a, b) => {
      expect(roundHalfUp(divide(multiply(a.value, b.value), b.value), a.decimals)).toBe(a.value);
    }),
  );
});

test('what is not a number is refused', () => {
  expect(() => divide(1, 0)).toThrow(RangeError);
  expect(() => multiply(NaN)).toThrow(RangeError);
});
