import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AlarmTone, AudioPort, Sound } from '@/services/ports';

import { bestEffort } from '../bestEffort';
import { PRELOAD_DELAY_MS, soundFiles, sounds } from '../soundFiles';

export function createNativeAudio(): AudioPort {
  const players = new Map<Sound, AudioPlayer>();
  let volume = 1;
  let alarm: AlarmTone | undefined;

  function playerOf(sound: Sound): AudioPlayer {
    let player = players.get(sound);
    if (!player) {
      // Otherwise iOS closes its audio session after each beep, and the next waits for a new one.
      player = createAudioPlayer(soundFiles[sound], { keepAudioSessionActive: true });
      player.volume = volume;
      players.set(sound, player);
    }
    return player;
  }

  function stop(): void {
    const player = alarm && players.get(alarm);
    alarm = undefined;
    player?.pause();
  }

  async function start(sound: Sound, { loop }: { loop: boolean }): Promise<void> {
    const player = playerOf(sound);
    player.loop = loop;
    // With no tolerance given, iOS may land anywhere near the start.
    await player.seekTo(0, 0, 0);
    const stoppedMeanwhile = loop && alarm !== sound;
    if (!stoppedMeanwhile) player.play();
  }

  void bestEffort(() =>
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }),
  );
  setTimeout(() => void bestEffort(() => sounds.forEach(playerOf)), PRELOAD_DELAY_MS);

  return {
    loop(tone) {
      if (alarm === tone) return;
      void bestEffort(stop);
      alarm = tone;
      void bestEffort(() => start(tone, { loop: true }));
    },
    stop: () => void bestEffort(stop),
    play(sound) {
      if (sound !== alarm) void bestEffort(() => start(sound, { loop: false }));
    },
    setVolume(next) {
      volume = next;
      void bestEffort(() => players.forEach((player) => (player.volume = next)));
    },
  };
}
