import fc from 'fast-check';

import {
  afterForgotPin,
  afterWrongPin,
  freshRecord,
  mayTry,
  nextTryAt,
  recordAt,
} from '@/services/lock/pinRules';

const NOON = Date.UTC(2027, 0, 7, 12);
const HOUR = 3_600_000;

function afterWrongPins(count) {
  let record = freshRecord('hash');
  for (let tries = 0; tries < count; tries += 1) record = afterWrongPin(record, NOON);
  return record;
}

test('four wrong PINs cost no wait, and the fifth costs 30 s', () => {
  expect(mayTry(afterWrongPins(4), NOON)).toBe(true);
  expect(mayTry(afterWrongPins(5), NOON + 29_999)).toBe(false);
  expect(mayTry(afterWrongPins(5), NOON + 30_000)).toBe(true);
});

test('each further wrong PIN waits longer than the last', () => {
  fc.assert(
    fc.property(fc.integer({ min: 5, max: 500 }), (count) => {
      expect(nextTryAt(afterWrongPins(count + 1))).toBeGreaterThan(
        nextTryAt(afterWrongPins(count)),
      );
    }),
  );
});

test('"Forgot PIN" clears the PIN after an hour, and records when', () => {
  const forgotten = afterForgotPin(afterWrongPins(7), NOON);
  expect(recordAt(forgotten, NOON + HOUR - 1)).toBe(forgotten);
  expect(recordAt(forgotten, NOON + 5 * HOUR)).toEqual({
    ...freshRecord(null),
    pinClearedAt: NOON + HOUR,
  });
});

test('pressing "Forgot PIN" again does not restart the hour', () => {
  const twice = afterForgotPin(afterForgotPin(freshRecord('hash'), NOON), NOON + HOUR / 2);
  expect(recordAt(twice, NOON + HOUR).pinHash).toBeNull();
});

test('a clock set back a year makes no wait last a year', () => {
  const earlier = NOON - 365 * 24 * HOUR;
  const record = recordAt(afterForgotPin(afterWrongPins(5), NOON), earlier);
  expect(mayTry(record, earlier)).toBe(false);
  expect(mayTry(record, earlier + 30_000)).toBe(true);
  expect(recordAt(record, earlier + HOUR).pinHash).toBeNull();
});
