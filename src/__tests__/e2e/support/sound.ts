import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from 'playwright-core';
import { WaveFile } from 'wavefile';

import type { Sound } from '@/services/ports';

import { fromRoot } from '../../../../scripts/lib/paths';

type Heard = `${'play' | 'loop' | 'stop'} ${Sound}`;

function soundLengths(): [string, number][] {
  return readdirSync(fromRoot('assets/sounds')).map((file) => {
    const wave = new WaveFile(new Uint8Array(readFileSync(fromRoot('assets/sounds', file))));
    const { sampleRate } = wave.fmt as { sampleRate: number };
    return [path.basename(file, '.wav'), wave.getSamples().length / sampleRate];
  });
}

/** Runs in the page. It knows each decoded sound by its length. */
function tapWebAudio(lengths: [string, number][]): string[] {
  const heard: string[] = [];
  const { prototype } = AudioBufferSourceNode;
  for (const method of ['start', 'stop'] as const) {
    const original = prototype[method];
    prototype[method] = function (this: AudioBufferSourceNode) {
      original.call(this);
      const played = this.buffer?.duration ?? 0;
      const [sound] = lengths.find(([, seconds]) => Math.abs(seconds - played) < 0.01) ?? [];
      const started = this.loop ? 'loop' : 'play';
      heard.push(`${method === 'stop' ? method : started} ${sound}`);
    };
  }
  return heard;
}

/** Listens until the page is reloaded. The function returned waits for the next such sound. */
export async function listenTo(page: Page): Promise<(sound: Heard) => Promise<void>> {
  const heard = await page.evaluateHandle(tapWebAudio, soundLengths());
  return async (sound) => {
    await page.waitForFunction(
      (wait) => wait.heard.splice(0, wait.heard.indexOf(wait.sound) + 1).length > 0,
      { heard, sound },
    );
  };
}
