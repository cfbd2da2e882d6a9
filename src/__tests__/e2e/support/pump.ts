import type { Page } from 'playwright-core';

import { tap, tapLabel, tapNumber } from './touch';

export const NOREPINEPHRINE = 'Norepinephrine 4 mg/250 mL';

export function textOf(page: Page, testId: string): Promise<string | null> {
  return page.getByTestId(testId).textContent();
}

export function waitForText(page: Page, testId: string, hasText: string | RegExp): Promise<void> {
  return page.getByTestId(testId).filter({ hasText }).waitFor();
}

/** Selects channel A, loads its set and taps a row of the drug list. */
export async function chooseDrug(page: Page, row: string): Promise<void> {
  await tap(page, 'key-channel-select', 'module-A-door', 'module-A-door');
  await tapLabel(page, row);
}

/** Types each value and presses ENTER. An empty one accepts what stands. */
export async function enter(page: Page, ...values: string[]): Promise<void> {
  for (const value of values) {
    await tapNumber(page, value);
    await tap(page, 'key-enter');
  }
}

export async function confirmAndStart(page: Page): Promise<void> {
  await tap(page, 'key-enter', 'key-start');
}

/** A module light's colour, and how many times a second it flashes. */
export function lightOf(page: Page, slot: string): Promise<{ color: string; hertz: number }> {
  return page.getByTestId(`light-${slot}`).evaluate((lamp) => ({
    color: getComputedStyle(lamp).backgroundColor,
    hertz: 1000 / Number(lamp.getAnimations()[0]?.effect?.getTiming().duration ?? Infinity),
  }));
}
