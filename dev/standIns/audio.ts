import type { AlarmTone, AudioPort, Sound } from '@/services/ports';

export interface RecordingAudio extends AudioPort {
  /** What would have been heard, in order. */
  calls: (`loop ${AlarmTone}` | `play ${Sound}` | 'stop')[];
  looping: AlarmTone | null;
  volume: number;
}

export function createRecordingAudio(): RecordingAudio {
  const audio: RecordingAudio = {
    calls: [],
    looping: null,
    volume: 1,
    loop(tone) {
      if (audio.looping !== tone) audio.calls.push(`loop ${tone}`);
      audio.looping = tone;
    },
    stop() {
      if (audio.looping) audio.calls.push('stop');
      audio.looping = null;
    },
    play(sound) {
      audio.calls.push(`play ${sound}`);
    },
    setVolume(volume) {
      audio.volume = volume;
    },
  };
  return audio;
}
