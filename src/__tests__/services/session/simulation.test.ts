import fc from 'fast-check';

import { Bedside } from '../../support/bedside';
import { simulate } from '../../support/simulation';

test('random learners and instructors break no invariant, and reach every kind of delivery', () => {
  const codes = new Set();
  for (let seed = 1; seed <= 60; seed += 1) {
    for (const event of simulate(seed).events) codes.add(event.detail.code);
  }
  const reached = ['titrated', 'override', 'hardLimitBlock', 'bolusEnded', 'secondaryStarted'];
  expect([...codes]).toEqual(expect.arrayContaining([...reached, 'holdStarted', 'rewound']));
});

test('a span of time gives the same result however it is cut into ticks', () => {
  const tick = fc.oneof(fc.integer({ min: 1, max: 300 }), fc.integer({ min: 1, max: 900_000 }));
  const ticks = fc.array(tick, { minLength: 2, maxLength: 30 });
  fc.assert(
    fc.property(fc.nat(), fc.nat(80), ticks, (seed, commandCount, spans) => {
      const { state } = simulate(seed, commandCount);
      const whole = new Bedside(state).wait(spans.reduce((sum, span) => sum + span));
      const cut = spans.reduce((bedside, span) => bedside.wait(span), new Bedside(state));
      expect(cut.state).toEqual(whole.state);
      expect(cut.events).toEqual(whole.events);
    }),
  );
});

test('a session is plain JSON, so a resumed one is the same session', () => {
  fc.assert(
    fc.property(fc.nat(), (seed) => {
      const { state } = simulate(seed, 100);
      expect(JSON.parse(JSON.stringify(state))).toEqual(state);
    }),
    { numRuns: 20 },
  );
});
