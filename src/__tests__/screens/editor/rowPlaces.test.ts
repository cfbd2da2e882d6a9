import fc from 'fast-check';

import { landingIndex, shiftOf } from '@/screens/editor/steps/rowDrag';
import { rowsBetween } from '@/screens/editor/steps/rowWindow';

const sum = (heights) => heights.reduce((total, height) => total + height, 0);

test.each([
  [0, 1],
  [100, 1],
  [101, 2],
  [231, 3],
  [9999, 3],
  [-30, 1],
  [-31, 0],
])('the second of four uneven rows, dragged %i points, lands at index %i', (distance, index) => {
  expect(landingIndex([60, 60, 200, 60], 1, distance)).toBe(index);
});

test.each([
  [-500, -10, 0, -1],
  [0, 61, 0, 1],
  [130, 140, 2, 2],
  [380, 900, 4, 3],
])('between %i and %i points lie the rows %i to %i', (top, bottom, first, last) => {
  expect(rowsBetween([60, 60, 200, 60], top, bottom)).toEqual({ first, last });
});

test('the rows that make way are drawn where they will be after the drop', () => {
  const heights = fc.array(fc.integer({ min: 44, max: 500 }), { minLength: 2, maxLength: 50 });
  const distances = fc.integer({ min: -3000, max: 3000 });
  fc.assert(
    fc.property(heights, fc.nat(), distances, (rows, pick, distance) => {
      const from = pick % rows.length;
      const drag = { from, to: landingIndex(rows, from, distance), distance, height: rows[from] };
      const order = [...rows.keys()].toSpliced(from, 1).toSpliced(drag.to, 0, from);
      order.forEach((row, place) => {
        const topAfter = sum(order.slice(0, place).map((above) => rows[above]));
        if (row !== from) expect(sum(rows.slice(0, row)) + shiftOf(drag, row)).toBe(topAfter);
      });
    }),
  );
});
