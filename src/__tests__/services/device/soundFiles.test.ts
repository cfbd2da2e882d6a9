import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import { fromRoot } from '../../../../scripts/lib/paths';

const SHORTEST_GAP_MS = 10;

/** Finds the pulses in a shipped file from its samples alone. */
function listenTo(sound) {
  const wave = new WaveFile(new Uint8Array(readFileSync(fromRoot(`assets/sounds/${sound}.wav`))));
  const samples = wave.getSamples();
  const { sampleRate } = wave.fmt;
  const toMs = (count) => (count * 1000) / sampleRate;
  const pulses = [];
  samples.forEach((sample, index) => {
    if (sample === 0) return;
    const last = pulses.at(-1);
    if (last && toMs(index - last.end) < SHORTEST_GAP_MS) last.end = index;
    else pulses.push({ start: index, end: index });
  });
  return {
    sampleRate,
    firstPulse: samples.slice(pulses[0].start, pulses[0].end),
    pulsesMs: pulses.map(({ start, end }) => toMs(end - start)),
    gapsMs: pulses.slice(1).map(({ start }, index) => toMs(start - pulses[index].end)),
    restMs: toMs(samples.length - pulses.at(-1).end),
  };
}

function levelAt({ firstPulse, sampleRate }, hertz) {
  const step = (2 * Math.PI * hertz) / sampleRate;
  const against = (wave) => firstPulse.reduce((sum, sample, i) => sum + sample * wave(step * i), 0);
  return Math.hypot(against(Math.cos), against(Math.sin));
}

/** The frequencies, up to 4 kHz, of the peaks that are within 12 dB of the strongest. */
function partialsOf(tone) {
  const stepHz = 2;
  const levels = Array.from({ length: 4000 / stepHz }, (_, i) => levelAt(tone, i * stepHz));
  const floor = Math.max(...levels) / 4;
  const isPeak = (level, i) => level > floor && level > levels[i - 1] && level >= levels[i + 1];
  return levels.flatMap((level, i) => (isPeak(level, i) ? [i * stepHz] : []));
}

function expectWithin(values, least, most) {
  expect(Math.min(...values)).toBeGreaterThanOrEqual(least);
  expect(Math.max(...values)).toBeLessThanOrEqual(most);
}

test('the high tone is 3 + 2 pulses, a pause, 3 + 2, and a rest', () => {
  const { pulsesMs, gapsMs, restMs } = listenTo('high');
  const gapsAfter = (...pulses) => pulses.map((pulse) => gapsMs[pulse - 1]);
  expect(pulsesMs).toHaveLength(10);
  expectWithin(pulsesMs, 75, 200);
  expectWithin(gapsAfter(1, 2, 4, 6, 7, 9), 50, 125);
  expectWithin(gapsAfter(3, 8), 175, 349);
  expectWithin(gapsAfter(5), 350, 1300);
  expectWithin([restMs], 2500, 15_000);
});

test('the medium tone is 3 pulses and a rest', () => {
  const { pulsesMs, restMs } = listenTo('medium');
  expect(pulsesMs).toHaveLength(3);
  expectWithin(pulsesMs, 125, 250);
  expectWithin([restMs], 2500, 30_000);
});

test('the low tone is 2 pulses and a rest of over 15 s', () => {
  const { pulsesMs, restMs } = listenTo('low');
  expect(pulsesMs).toHaveLength(2);
  expectWithin(pulsesMs, 125, 250);
  expect(restMs).toBeGreaterThan(15_000);
});

test.each(['high', 'medium', 'low'])(
  'the %s tone has a fundamental of 150 to 1000 Hz and four harmonics',
  (sound) => {
    const [fundamental, ...harmonics] = partialsOf(listenTo(sound));
    expectWithin([fundamental], 150, 1000);
    expect(harmonics.map((hertz) => hertz / fundamental)).toEqual(
      [2, 3, 4, 5].map((multiple) => expect.closeTo(multiple, 1)),
    );
  },
);

test('a higher priority is louder', () => {
  const loudness = (sound) => Math.max(...listenTo(sound).firstPulse);
  expect(loudness('high')).toBeGreaterThan(loudness('medium'));
  expect(loudness('medium')).toBeGreaterThan(loudness('low'));
});

test.each([
  ['key', 1],
  ['refusal', 2],
  ['order', 3],
])('the %s sound has %i pulses and ends in silence', (sound, count) => {
  const { pulsesMs, restMs } = listenTo(sound);
  expect(pulsesMs).toHaveLength(count);
  expect(restMs).toBeGreaterThan(SHORTEST_GAP_MS);
});
