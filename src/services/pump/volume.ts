import { divide, multiply, roundHalfUp } from '@/utils/ratio';

/**
 * A whole number of the volume that 0.01 mL/h delivers in 1 ms. Every rate delivers a whole
 * number of these each millisecond, so volumes add up exactly, to 25,000 litres.
 */
export type Volume = number;

export const VOLUME_PER_ML = 360_000_000;

export function fromMl(ml: number): Volume {
  return roundHalfUp(multiply(ml, VOLUME_PER_ML), 0);
}

export function toMl(volume: Volume, decimals: number): number {
  return roundHalfUp(divide(volume, VOLUME_PER_ML), decimals);
}

/** A volume as the pump shows it: to 0.01 mL below 10 mL, and to 0.1 from 10. */
export function shownMl(volume: Volume): number {
  return toMl(volume, volume < 10 * VOLUME_PER_ML ? 2 : 1);
}

/** A rate has at most two decimals, so this only sheds the error of the double. */
export function volumePerMs(rateMlH: number): Volume {
  return Math.round(rateMlH * 100);
}
