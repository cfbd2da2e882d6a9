import fc from 'fast-check';

import { minutes } from '@/__tests__/support/bedside';
import { pageOf } from '@/__tests__/support/debriefs';
import { SPAIN, US } from '@/__tests__/support/locales';
import { play } from '@/__tests__/support/plays';
import { simulate } from '@/__tests__/support/simulation';
import { positionOf } from '@/services/debrief/chart/timeAxis';
import { debriefOf } from '@/services/debrief/debrief';
import { readRun } from '@/services/debrief/run';
import { SLOTS } from '@/services/pump/slots';
import { toMl, volumePerMs } from '@/services/pump/volume';
import { debriefHtml } from '@/services/reports/debriefHtml';

const RUNS = { numRuns: 25 };

// A mark only stamps the time, so the volume since each channel's last reading has to be derived.
const anySession = fc
  .nat()
  .map((seed) => simulate(seed, 200).send({ type: 'mark', note: `${seed}` }));

test('the volume derived from the events is the volume that the pump delivered', () => {
  fc.assert(
    fc.property(anySession, ({ events, pump }) => {
      const { channels } = debriefOf(events);
      const { stretches } = readRun(events);
      // A debrief stops at the end of its scenario, and the pump does not.
      const unending = events.filter(
        ({ detail }) => !/^scenario(Ended|Stopped)$/.test(detail.code),
      );
      const whole = debriefOf(unending).channels;
      for (const slot of SLOTS) {
        const deliveredIn = (all) => all.find((each) => each.slot === slot)?.delivered ?? 0;
        expect(deliveredIn(whole)).toBe(pump.modules[slot].delivered);
        const underTheLine = stretches.reduce(
          (sum, each) =>
            sum + volumePerMs(each.channels[slot].reading.flowMlH) * (each.toMs - each.fromMs),
          0,
        );
        expect(toMl(underTheLine, 6)).toBeCloseTo(toMl(deliveredIn(channels), 6), 2);
      }
    }),
    RUNS,
  );
});

test('a log that is cut off anywhere gives a whole page, in both languages', () => {
  fc.assert(
    fc.property(anySession, fc.nat(), fc.constantFrom(US, SPAIN), ({ events }, cut, locale) => {
      for (const log of [events, events.slice(0, cut % events.length)]) {
        const printed = debriefHtml(pageOf(log, locale), locale);
        expect(
          printed.match(/.{0,60}(NaN|Infinity|undefined|null|\[missing|%\{)/)?.[0],
        ).toBeUndefined();
      }
    }),
    RUNS,
  );
});

test('every mark is under one pin, and pins are a fingertip apart and inside the chart', () => {
  fc.assert(
    fc.property(anySession, fc.integer({ min: 280, max: 1000 }), ({ events }, width) => {
      const { channels } = debriefOf(events);
      for (const [index, { timeline }] of pageOf(events).channels.entries()) {
        if (!timeline) continue;
        const { pins } = timeline.draw({ width, plotHeight: 160 });
        expect(pins.flatMap(({ marks }) => marks)).toEqual(channels[index].marks);
        const edges = [-22, ...pins.map(({ x }) => x), width + 22];
        const spacings = edges.slice(1).map((x, place) => x - edges[place]);
        expect(Math.min(...spacings)).toBeGreaterThanOrEqual(44);
      }
    }),
    RUNS,
  );
});

test('seven hours at 60x leave most of the axis to the minutes at 1x', () => {
  const { paces, pumpMs } = debriefOf(play('heparin-nomogram', 'good').events);
  const slow = paces.filter(({ speed }) => speed === 1);
  expect(pumpMs).toBeGreaterThan(minutes(420));
  expect(slow.reduce((share, { from, to }) => share + to - from, 0)).toBeCloseTo(0.7);
  expect(positionOf(paces, 0)).toBe(0);
  expect(positionOf(paces, pumpMs)).toBeCloseTo(1);
});
