import type { Sound } from '@/services/ports';

export const soundFiles: Record<Sound, number> = {
  high: require('../../../assets/sounds/high.wav'),
  medium: require('../../../assets/sounds/medium.wav'),
  low: require('../../../assets/sounds/low.wav'),
  key: require('../../../assets/sounds/key.wav'),
  refusal: require('../../../assets/sounds/refusal.wav'),
  order: require('../../../assets/sounds/order.wav'),
};

export const sounds = Object.keys(soundFiles) as Sound[];

/** Sounds load this long after launch, or on first use, so that they never delay the pump. */
export const PRELOAD_DELAY_MS = 2000;
