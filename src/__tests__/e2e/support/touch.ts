import type { Locator, Page } from 'playwright-core';

import { pass } from './time';

type Role = Parameters<Page['getByRole']>[0];

export interface Point {
  x: number;
  y: number;
}

/** Longer than the 2 s that the Instructor Panel asks for. */
const LONG_PRESS_MS = 2600;

/** Taps test ids in turn. Screens under the top one stay in the page, hidden, and are passed over. */
export async function tap(page: Page, ...testIds: string[]): Promise<void> {
  for (const testId of testIds) await page.getByTestId(testId).filter({ visible: true }).tap();
}

/** A string must be the whole label. */
export async function tapLabel(
  within: Page | Locator,
  name: string | RegExp,
  role: Role = 'button',
): Promise<void> {
  await within.getByRole(role, { name, exact: true }).tap();
}

/** Taps a number such as `0.1` out on the pump's keypad. */
export async function tapNumber(page: Page, number: string): Promise<void> {
  await tap(page, ...[...number].map((key) => (key === '.' ? 'key-point' : `key-${key}`)));
}

export async function centreOf(target: Locator): Promise<Point> {
  await target.waitFor();
  const box = await target.boundingBox();
  if (!box) throw new Error(`${target} is not on the screen`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Holds a finger on each point, by real touch events. */
export async function hold(page: Page, points: Point[], ms = LONG_PRESS_MS): Promise<void> {
  const input = await page.context().newCDPSession(page);
  const touchPoints = points.map((point, id) => ({ ...point, id }));
  await input.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await pass(page, ms);
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export async function longPress(page: Page, testId: string, ms?: number): Promise<void> {
  const target = page.getByTestId(testId);
  // Waits until no closing dialog is in the way.
  await target.hover({ trial: true });
  await hold(page, [await centreOf(target)], ms);
}

/** Three fingers on the pump's display. */
export async function threeFingerPress(page: Page, ms?: number): Promise<void> {
  const { x, y } = await centreOf(page.getByTestId('display'));
  const fingers = [-50, 0, 50].map((offset) => ({ x: x + offset, y }));
  await hold(page, fingers, ms);
}
