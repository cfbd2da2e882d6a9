import fc from 'fast-check';

import { limitZones } from '@/screens/library/limitZones';

const limits = (hardMin, softMin, softMax, hardMax) => ({ hardMin, softMin, softMax, hardMax });

test.each([
  [limits(0.005, 0.01, 0.3, 1), 'refused asks accepted asks refused'],
  [limits(null, null, 0.3, 1), 'accepted asks refused'],
  [limits(2, 5, 10, 10), 'refused asks accepted refused'],
  [limits(null, 5, null, null), 'asks accepted'],
])('%o is drawn as %s', (given, kinds) => {
  expect(limitZones(given).zones.map(({ kind }) => kind)).toEqual(kinds.split(' '));
});

test('each tenfold step is equally wide', () => {
  const [, first, second, third] = limitZones(limits(0.1, 1, 10, 100)).zones;
  expect(second.share).toBeCloseTo(first.share);
  expect(third.share).toBeCloseTo(first.share);
});

test('the zones fill the band, even for limits out of order', () => {
  const limit = fc.option(fc.integer({ min: 1, max: 1e6 }).map((value) => value / 1000));
  fc.assert(
    fc.property(limit, limit, limit, limit, (...four) => {
      const shares = limitZones(limits(...four)).zones.map(({ share }) => share);
      expect(Math.min(...shares)).toBeGreaterThan(0);
      expect(shares.reduce((sum, share) => sum + share)).toBeCloseTo(1);
    }),
  );
});
