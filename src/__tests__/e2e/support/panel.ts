import type { Locator, Page } from 'playwright-core';

import { longPress, tap } from './touch';

/** With no PIN set. */
export async function openPanel(page: Page): Promise<Locator> {
  await longPress(page, 'training-label');
  const panel = page.getByTestId('instructor-panel');
  await panel.waitFor();
  return panel;
}

/** From the locked pump and back to it. `position` counts from 1. */
export async function runScenario(page: Page, position: number): Promise<void> {
  await openPanel(page);
  await tap(page, 'open-scenarios', `run-scenario-${position}`);
  await page.getByTestId('training-label').waitFor();
}
