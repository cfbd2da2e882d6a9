import fc from 'fast-check';

import { readNumber, readNumberInRegion } from '@/utils/readNumber';

test.each([
  ['12', 12, null],
  [' 7.5 ', 7.5, '.'],
  ['7,5', 7.5, ','],
  [',5', 0.5, ','],
  ['5.', 5, '.'],
  ['0,125', 0.125, ','],
  ['1234,567', 1234.567, ','],
  ['1,000,000', 1e6, '.'],
  ['1.000,5', 1000.5, ','],
  ['25\u202f000', 25000, null],
  ['-3', -3, null],
])('"%s" is %d', (text, value, decimalMark) => {
  expect(readNumber(text)).toEqual({ kind: 'number', value, decimalMark });
});

test.each(['.', '-', '1,2,3', '1.2.3', '1,00.5', '1 5', '1e3', '5 mg', '0x10', 'Infinity'])(
  '"%s" is not a number',
  (text) => expect(readNumber(text)).toEqual({ kind: 'invalid' }),
);

test('blank text is empty, not zero', () => {
  expect(readNumber('  ')).toEqual({ kind: 'empty' });
});

test('one mark before three digits could be either', () => {
  expect(readNumber('1,000')).toEqual({ kind: 'ambiguous', valueWith: { '.': 1000, ',': 1 } });
  expect(readNumber('2.500')).toEqual({ kind: 'ambiguous', valueWith: { '.': 2.5, ',': 2500 } });
});

test('the region settles only its own mark, and never a round thousand', () => {
  expect(readNumberInRegion('1.605', '.')).toMatchObject({ value: 1.605 });
  expect(readNumberInRegion('1.605', ',').kind).toBe('ambiguous');
  expect(readNumberInRegion('25,000', ',').kind).toBe('ambiguous');
  expect(readNumberInRegion('25,000', '.').kind).toBe('ambiguous');
});

test('a number written in either convention is never read as another number', () => {
  const regions = fc.constantFrom(['en-US', '.'], ['de-DE', ','], ['fr-FR', ',']);
  fc.assert(
    fc.property(fc.nat(1e8), fc.nat(4), regions, (digits, decimals, [region, decimalMark]) => {
      const value = Number(`${digits}e-${decimals}`);
      const reading = readNumber(value.toLocaleString(region, { maximumFractionDigits: 4 }));
      expect(reading.kind === 'ambiguous' ? reading.valueWith[decimalMark] : reading.value).toBe(
        value,
      );
    }),
    { numRuns: 500 },
  );
});
