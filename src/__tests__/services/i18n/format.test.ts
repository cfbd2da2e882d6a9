import fc from 'fast-check';

import { formatter } from '@/services/i18n/format';
import { readNumberInRegion } from '@/utils/readNumber';
import { readTimeOffset } from '@/utils/readTimeOffset';

import { SPAIN, US } from '../../support/locales';

const us = formatter(US);
const spain = formatter(SPAIN);

test.each([
  [0.5, '0.5', '0,5'],
  [5, '5', '5'],
  [1.605, '1.605', '1,605'],
  [25000, '25,000', '25\u202f000'],
  [1234.5678, '1,234.5678', '1\u202f234,5678'],
  [-1500, '-1,500', '-1\u202f500'],
  [1.5e-7, '0.00000015', '0,00000015'],
])('%d is written %s or %s', (value, withPoint, withComma) => {
  expect(us.number(value)).toBe(withPoint);
  expect(spain.number(value)).toBe(withComma);
});

test('a field reads back exactly the number that it shows', () => {
  const anyNumber = fc.oneof(
    fc.double({ min: 1e-12, max: 1e24, noNaN: true }),
    fc.nat(999_999).map((thousandths) => thousandths / 1000),
  );
  fc.assert(
    fc.property(anyNumber, fc.constantFrom('.', ','), (value, decimalMark) => {
      const text = formatter({ language: 'en', decimalMark }).plainNumber(value);
      expect(readNumberInRegion(text, decimalMark)).toMatchObject({ kind: 'number', value });
    }),
    { numRuns: 500 },
  );
});

test('keypad text keeps every key', () => {
  expect(spain.typed('1.0.')).toBe('1,0,');
});

test('unit words are translated, and symbols are not', () => {
  expect(spain.unit('mcg/kg/min')).toBe('mcg/kg/min');
  expect(spain.unit('milliunits/min')).toBe('miliunidades/min');
  expect(spain.quantity(0.5, 'units/kg/day')).toBe('0,5 unidades/kg/día');
  expect(spain.quantity(1, 'units/h')).toBe('1 unidad/h');
  expect(us.quantity(30, 'minutes')).toBe('30 min');
});

test('a strength is an amount in a volume, or the volume alone for a plain fluid', () => {
  const heparin = { concentrationAmount: 25000, concentrationUnit: 'units', diluentMl: 250 };
  const saline = { concentrationAmount: null, concentrationUnit: null, diluentMl: 1000 };
  expect(us.drug({ ...heparin, name: { en: '', es: 'Heparina' } })).toBe(
    'Heparina 25,000 units/250 mL',
  );
  expect(us.strength(saline)).toBe('1,000 mL');
});

test.each([
  [0, '0 s', '0:00'],
  [36.036, '36 s', '0:36'],
  [402, '6 min 42 s', '6:42'],
  [3599.6, '1 h', '59:59'],
  [16_640, '4 h 37 min', '4:37:20'],
  [360_000, '100 h', '100:00:00'],
])('%d s is written %s or %s', (seconds, duration, clock) => {
  expect(us.duration(seconds)).toBe(duration);
  expect(us.clock(seconds)).toBe(clock);
});

test('a time offset reads back as it is shown', () => {
  fc.assert(fc.property(fc.nat(1e6), (seconds) => readTimeOffset(us.clock(seconds)) === seconds));
});

test('dates are in local time, with the month as a word', () => {
  const morning = new Date(2027, 0, 7, 9, 5, 3).getTime();
  expect(us.dateTime(morning)).toBe('7 Jan 2027, 09:05');
  expect(spain.date(morning)).toBe('7 ene 2027');
  expect(spain.isoDateTime(morning)).toBe('2027-01-07 09:05:03');
});
