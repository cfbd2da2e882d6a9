import fc from 'fast-check';

import { letterRanges } from '@/screens/pump/display/letterRanges';
import { pumpLayout } from '@/screens/pump/layout';
import { columnParts } from '@/screens/pump/modules/columnParts';
import { keypadRows } from '@/screens/pump/unit/keypadRows';
import { softKeyRows } from '@/screens/pump/unit/softKeyRows';
import { HARD_KEYS } from '@/services/pump/commands';

const anyLayout = fc
  .tuple(fc.integer({ min: 360, max: 1024 }), fc.integer({ min: 640, max: 1366 }), fc.boolean())
  .map(([a, b, turned]) => pumpLayout(turned ? { width: b, height: a } : { width: a, height: b }));
const MANY = { numRuns: 2000 };

test('on any screen the keypad has every key once, each large enough for a thumb', () => {
  fc.assert(
    fc.property(anyLayout, ({ keypad, gap, touch }) => {
      const rows = keypadRows(keypad, gap);
      const keys = rows.flat();
      expect(keys.map(({ key }) => key).sort()).toEqual([...HARD_KEYS].sort());
      expect(Math.min(keypad.keyHeight, ...keys.map(({ width }) => width))).toBeGreaterThanOrEqual(
        touch,
      );
      for (const row of rows) {
        expect(row.reduce((sum, { width }) => sum + width + gap, -gap)).toBeCloseTo(keypad.width);
      }
    }),
    MANY,
  );
});

test('on any screen the display and the doors keep their room', () => {
  fc.assert(
    fc.property(anyLayout, ({ display, isPhone, channel }) => {
      expect(display.height).toBeGreaterThanOrEqual(200);
      expect(display.width).toBeGreaterThanOrEqual(230);
      if (!isPhone) expect(columnParts(channel).doorHeight).toBeGreaterThanOrEqual(44);
    }),
    MANY,
  );
});

test('a screen smaller than any layout gets the smallest one, scaled to fit', () => {
  const { zoom, height, display } = pumpLayout({ width: 375, height: 553 });
  expect(height * zoom).toBeCloseTo(553);
  expect(display.height).toBeCloseTo(pumpLayout({ width: 360, height: 616 }).display.height);
});

test("More reaches every soft key, and an alarm's fix is always the last in view", () => {
  const room = fc.record({ columns: fc.integer({ min: 3, max: 5 }), rows: fc.constantFrom(1, 2) });
  fc.assert(
    fc.property(fc.nat(12), fc.constantFrom('fix', null), room, (count, fix, { columns, rows }) => {
      const keys = Array.from({ length: count }, (_, index) => index);
      const turns = [...keys, count].map((turn) =>
        softKeyRows(keys, fix, { columns, rows }, turn).flat(),
      );
      expect(turns.flat()).toEqual(expect.arrayContaining(keys));
      for (const places of turns) {
        expect(places.includes('more')).toBe(count + (fix ? 1 : 0) > columns * rows);
        if (fix) expect(places.at(-1)).toBe(fix);
      }
    }),
  );
});

test('letter keys lead to the first name under every letter', () => {
  const anyNames = fc.array(fc.stringMatching(/^[a-z]{1,3}$/), { size: 'medium' });
  fc.assert(
    fc.property(anyNames, fc.integer({ min: 1, max: 5 }), (unsorted, count) => {
      const names = [...unsorted].sort();
      const ranges = letterRanges(names, count);
      const firsts = names.flatMap((name, index) =>
        name[0] === names[index - 1]?.[0] ? [] : index,
      );
      expect(ranges.length).toBeLessThanOrEqual(count);
      expect(ranges.flatMap(({ starts }) => starts)).toEqual(firsts);
    }),
  );
});

test('letter keys ignore tall-man letters and accents', () => {
  const names = ['Ácido fólico', 'Amiodarona', 'dilTIAZem', 'DOBUTamine', 'Heparin', 'Propofol'];
  expect(letterRanges(names, 2).map(({ label }) => label)).toEqual(['A–D', 'H–P']);
});
