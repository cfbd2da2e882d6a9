/**
 * Writes assets/sounds/. The alarm tones are modelled on IEC 60601-1-8 and claim no compliance.
 * Each alarm file holds one burst and the rest that follows it, so it is simply looped.
 */
import { writeFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

import type { Sound } from '@/services/ports';

import { fromRoot } from '../lib/paths';

interface Pulse {
  hertz: number;
  lengthMs: number;
  restMs: number;
}

interface Voice {
  /** The strength of the fundamental and of each harmonic above it. */
  partials: number[];
  riseMs: number;
  fallMs: number;
}

interface Score {
  voice: Voice;
  /** The loudest sample, as a share of full scale. */
  peak: number;
  pulses: Pulse[];
}

const SAMPLE_RATE = 11_025;
const FULL_SCALE = 32_767;

const ALARM: Voice = { partials: [1, 0.8, 0.7, 0.5, 0.4], riseMs: 20, fallMs: 20 };
const BEEP: Voice = { partials: [1, 0.15], riseMs: 3, fallMs: 12 };
const BELL: Voice = { partials: [1, 0.3, 0.1], riseMs: 5, fallMs: 150 };

function burst(hertz: number, lengthMs: number, restsMs: number[]): Pulse[] {
  return restsMs.map((restMs) => ({ hertz, lengthMs, restMs }));
}

const scores: Record<Sound, Score> = {
  high: {
    voice: ALARM,
    peak: 0.9,
    pulses: burst(660, 130, [80, 80, 290, 80, 700, 80, 80, 290, 80, 3000]),
  },
  medium: { voice: ALARM, peak: 0.7, pulses: burst(523, 200, [170, 170, 6000]) },
  low: { voice: ALARM, peak: 0.55, pulses: burst(440, 200, [170, 16_000]) },
  key: { voice: BEEP, peak: 0.3, pulses: burst(1320, 45, [30]) },
  refusal: { voice: BEEP, peak: 0.45, pulses: burst(740, 60, [50, 30]) },
  order: {
    voice: BELL,
    peak: 0.5,
    pulses: [784, 988, 1175].flatMap((hertz) => burst(hertz, 170, [20])),
  },
};

const sampleCount = (ms: number): number => Math.round((ms * SAMPLE_RATE) / 1000);

function renderPulse({ hertz, lengthMs, restMs }: Pulse, voice: Voice): number[] {
  return Array.from({ length: sampleCount(lengthMs + restMs) }, (_, index) => {
    const ms = (index * 1000) / SAMPLE_RATE;
    const envelope = Math.max(0, Math.min(1, ms / voice.riseMs, (lengthMs - ms) / voice.fallMs));
    const phase = (2 * Math.PI * hertz * index) / SAMPLE_RATE;
    const partials = voice.partials.map((level, order) => level * Math.sin(phase * (order + 1)));
    return envelope * partials.reduce((sum, partial) => sum + partial);
  });
}

function renderWave({ voice, peak, pulses }: Score): Uint8Array {
  const signal = pulses.flatMap((pulse) => renderPulse(pulse, voice));
  const loudest = signal.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0);
  const samples = signal.map((sample) => Math.round((sample / loudest) * peak * FULL_SCALE));
  const wave = new WaveFile();
  wave.fromScratch(1, SAMPLE_RATE, '16', samples);
  return wave.toBuffer();
}

for (const [sound, score] of Object.entries(scores)) {
  writeFileSync(fromRoot('assets', 'sounds', `${sound}.wav`), renderWave(score));
}
