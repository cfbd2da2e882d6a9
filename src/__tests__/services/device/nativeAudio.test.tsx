import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import { createNativeAudio } from '@/services/device/native/audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.useFakeTimers();

let players;

beforeEach(() => {
  players = [];
  createAudioPlayer.mockImplementation(() => {
    const player = {
      playing: false,
      seekTo: jest.fn(async () => {}),
      play: () => (player.playing = true),
      pause: () => (player.playing = false),
    };
    players.push(player);
    return player;
  });
});

const settle = () => jest.advanceTimersByTimeAsync(0);

test('tones play with the silent switch on', () => {
  createNativeAudio();
  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true }),
  );
});

test('a new tone replaces the one that loops, and the same tone does not start over', async () => {
  const audio = createNativeAudio();
  for (const tone of ['low', 'high', 'high']) {
    audio.loop(tone);
    await settle();
  }
  expect(players).toMatchObject([{ playing: false }, { playing: true, loop: true }]);
  expect(players[1].seekTo).toHaveBeenCalledTimes(1);
});

test('a tone that is stopped before it has begun stays silent', async () => {
  const audio = createNativeAudio();
  audio.loop('high');
  audio.stop();
  await settle();
  expect(players).toMatchObject([{ playing: false }]);
});

test('the test tone does not end an alarm that uses the same file', async () => {
  const audio = createNativeAudio();
  audio.loop('medium');
  audio.play('medium');
  await settle();
  expect(players).toMatchObject([{ playing: true, loop: true }]);
});

test('the volume reaches sounds loaded before and after it is set', () => {
  const audio = createNativeAudio();
  audio.play('key');
  audio.setVolume(0.4);
  audio.play('order');
  expect(players).toMatchObject([{ volume: 0.4 }, { volume: 0.4 }]);
});

test('a tone that fails to load throws nothing, and the next alarm tries again', async () => {
  createAudioPlayer.mockImplementationOnce(() => {
    throw new Error('No decoder');
  });
  const audio = createNativeAudio();
  audio.loop('high');
  audio.stop();
  audio.loop('high');
  await settle();
  expect(players).toMatchObject([{ playing: true }]);
});
