import fc from 'fast-check';

import { idle } from '../../support/bedside';

const atRate = () => idle().load('A').choose(null);

test.each([
  ['.5', 0.5],
  ['1.05', 1.05],
  ['5.', 5],
  ['100.5', 100.5],
])('%s reads %p', (keys, rateMlH) => {
  expect(atRate().enter(keys).display).toMatchObject({ step: 'vtbi', rateMlH });
});

test.each([
  ['1..5', 'secondPoint'],
  ['1.2.5', 'secondPoint'],
  ['05', 'leadingZero'],
  ['1.234', 'tooManyDigits'],
  ['100.25', 'tooManyDigits'],
  ['12345', 'tooManyDigits'],
])('%s stays on the display and is invalid: %s', (keys, code) => {
  const bedside = atRate().enter(keys);
  expect(bedside.refusal).toEqual({ code });
  expect(bedside.display).toMatchObject({ step: 'rate', entry: keys, rateMlH: null });
});

test('backspace and CLEAR correct an invalid entry', () => {
  expect(atRate().type('1..').press('backspace').enter(5).display.rateMlH).toBe(1.5);
  expect(atRate().type('05').press('clear').enter(7).display.rateMlH).toBe(7);
});

test('a key that does nothing says why', () => {
  expect(idle().press('5').refusal.code).toBe('selectChannel');
  expect(idle().select('A').press('5').refusal.code).toBe('nothingToType');
  expect(atRate().press('enter').refusal.code).toBe('typeValue');
  expect(idle().press('silence').refusal.code).toBe('noAlarm');
  expect(idle().press('pause').refusal.code).toBe('notRunning');
  expect(idle().press('restart').refusal.code).toBe('notProgrammed');
});

test('no key is dropped: what is accepted is the number that all the keys spell', () => {
  const keys = fc.string({ unit: fc.constantFrom(...'0123456789..'), minLength: 1, maxLength: 15 });
  fc.assert(
    fc.property(keys, (pressed) => {
      const { display, refusal } = atRate().enter(pressed);
      const expected = refusal ? { step: 'rate' } : { step: 'vtbi', rateMlH: Number(pressed) };
      expect(display).toMatchObject(expected);
    }),
    { numRuns: 500 },
  );
});
