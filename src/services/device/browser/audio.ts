import { Asset } from 'expo-asset';

import type { AlarmTone, AudioPort, Sound } from '@/services/ports';

import { bestEffort } from '../bestEffort';
import { PRELOAD_DELAY_MS, soundFiles, sounds } from '../soundFiles';

/** The events during which a browser lets a page start its sound. */
const GESTURES = ['pointerup', 'touchend', 'keydown'];

function openOutput(volume: number): GainNode {
  // Safari mutes Web Audio under the silent switch, unless the page says that it plays media.
  const { audioSession } = navigator as { audioSession?: { type: string } };
  if (audioSession) audioSession.type = 'playback';
  const context = new AudioContext();
  const output = new GainNode(context, { gain: volume });
  output.connect(context.destination);
  return output;
}

async function decode(context: BaseAudioContext, sound: Sound): Promise<AudioBuffer> {
  const response = await fetch(Asset.fromModule(soundFiles[sound]).uri);
  return context.decodeAudioData(await response.arrayBuffer());
}

/**
 * Web Audio, and not an audio element for each sound: Safari lets an element start only from a
 * touch, which an alarm never has, while one touch unlocks a context for good.
 */
export function createBrowserAudio(): AudioPort {
  const buffers = new Map<Sound, Promise<AudioBuffer>>();
  let opened: GainNode | undefined;
  let volume = 1;
  let alarm: { tone: AlarmTone; source?: AudioBufferSourceNode } | undefined;

  const output = (): GainNode => (opened ??= openOutput(volume));

  function load(sound: Sound): Promise<AudioBuffer> {
    let buffer = buffers.get(sound);
    if (!buffer) {
      buffer = decode(output().context, sound);
      buffers.set(sound, buffer);
      buffer.catch(() => buffers.delete(sound));
    }
    return buffer;
  }

  async function sourceOf(sound: Sound): Promise<AudioBufferSourceNode> {
    const source = new AudioBufferSourceNode(output().context, { buffer: await load(sound) });
    source.connect(output());
    return source;
  }

  async function unlock(): Promise<void> {
    const context = output().context as AudioContext;
    if (context.state !== 'running') await context.resume();
  }

  function stop(): void {
    alarm?.source?.stop();
    alarm = undefined;
  }

  async function loop(tone: AlarmTone): Promise<void> {
    if (alarm?.tone === tone) return;
    stop();
    const requested = (alarm = { tone });
    const source = await sourceOf(tone);
    if (alarm !== requested) return;
    source.loop = true;
    source.start();
    alarm.source = source;
  }

  // These stay for good: iOS suspends the context again after a call or a spell in the background.
  for (const gesture of GESTURES) {
    addEventListener(gesture, () => void bestEffort(unlock), { capture: true, passive: true });
  }
  setTimeout(() => void bestEffort(() => Promise.all(sounds.map(load))), PRELOAD_DELAY_MS);

  return {
    loop: (tone) => void bestEffort(() => loop(tone)),
    stop,
    play: (sound) => void bestEffort(async () => (await sourceOf(sound)).start()),
    setVolume(next) {
      volume = next;
      if (opened) opened.gain.value = next;
    },
  };
}
