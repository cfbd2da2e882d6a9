import { defineMessages } from '@/services/i18n/catalogue';
import { issueInWords } from '@/services/i18n/issueWords';
import { translator } from '@/services/i18n/translator';

import { MEXICO, SPAIN, US } from '../../support/locales';

const messages = defineMessages({
  en: {
    'alarm.air': 'Air in line',
    running: '%{drug} at %{rate} mL/h',
    rows: { one: '%{count} row', other: '%{count} rows' },
  },
  es: {
    'alarm.air': 'Aire en línea',
    running: '%{drug} a %{rate} mL/h',
    rows: { one: '%{count} fila', other: '%{count} filas' },
  },
});

test('a key with a dot is one key', () => {
  expect(translator(messages, US)('alarm.air')).toBe('Air in line');
  expect(translator(messages, SPAIN)('alarm.air')).toBe('Aire en línea');
});

test("a number takes the region's decimal mark, whatever the language", () => {
  const params = { drug: 'Heparina', rate: 7.5 };
  expect(translator(messages, SPAIN)('running', params)).toBe('Heparina a 7,5 mL/h');
  expect(translator(messages, MEXICO)('running', params)).toBe('Heparina a 7.5 mL/h');
});

test.each([
  [0, '0 rows'],
  [1, '1 row'],
  [2000, '2,000 rows'],
])('a count of %d reads "%s"', (count, text) => {
  expect(translator(messages, US)('rows', { count })).toBe(text);
});

test('a placeholder in text that a user typed stays text', () => {
  expect(translator(messages, US)('running', { drug: '%{rate} $&', rate: 0 })).toBe(
    '%{rate} $& at 0 mL/h',
  );
});

test('equal locales share one translator, so memoised views stay still', () => {
  expect(translator(messages, { ...US })).toBe(translator(messages, { ...US }));
});

test('an issue gives its range, and an unknown code is never shown', () => {
  expect(issueInWords('outOfRange', SPAIN, { min: 0.3, max: 500 })).toBe(
    'Debe estar entre 0,3 y 500.',
  );
  expect(issueInWords('Invalid input', US)).toBe('This is not valid.');
});
