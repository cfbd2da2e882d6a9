import type { Page } from 'playwright-core';

import { pickFile } from './files';
import { openPanel } from './panel';
import { tap } from './touch';

export async function openLibrary(page: Page): Promise<Page> {
  await openPanel(page);
  await tap(page, 'open-library');
  await page.getByTestId('drug-row').first().waitFor();
  return page;
}

/** From the Drug Library. */
export function pickLibrary(page: Page, content: string | Uint8Array): Promise<void> {
  const name = typeof content === 'string' ? 'drugs.csv' : 'drugs.xlsx';
  return pickFile(page, () => tap(page, 'library-import'), { name, content });
}

export async function confirmImport(page: Page): Promise<void> {
  await tap(page, 'import-confirm');
  await page.getByTestId('import-done').waitFor();
}

/** Waits until the preview's counts read as given, such as `3 new`. */
export async function countsRead(page: Page, ...counts: string[]): Promise<void> {
  const tiles = page.getByTestId('import-counts');
  for (const count of counts) await tiles.getByText(count, { exact: true }).waitFor();
}
