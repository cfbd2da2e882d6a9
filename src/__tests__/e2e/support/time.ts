import type { Page } from 'playwright-core';

/** Timed in the page, so that on a busy machine the app's earlier timers still fire first. */
export async function pass(page: Page, ms: number): Promise<void> {
  await page.evaluate((delay) => new Promise((resolve) => setTimeout(resolve, delay)), ms);
}
