import { readTimeOffset } from '@/utils/readTimeOffset';

test.each([
  ['90', 90],
  [' 1:30 ', 90],
  ['124:00', 7440],
  ['1:02:30', 3750],
])('"%s" is %d s', (text, seconds) => expect(readTimeOffset(text)).toBe(seconds));

test.each(['', '1:', '1:5', '1:75', '1.30', '-5', '1:00:00:00'])('"%s" is refused', (text) =>
  expect(readTimeOffset(text)).toBeNull(),
);
