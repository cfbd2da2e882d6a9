import { prepareDatabase } from '@dev/database/nodeDatabase';
import type { Locator, Page } from 'playwright-core';

import type { Scenario } from '@/services/scenario/scenarioShape';

import type { DeviceOptions } from './app';
import { openWithDatabase } from './database';
import { openPanel } from './panel';
import { tap, tapLabel } from './touch';

/** From the locked pump, by a button of the Scenario List. */
export async function openEditor(page: Page, button: string | RegExp): Promise<Locator> {
  await openPanel(page);
  await tap(page, 'open-scenarios');
  await tapLabel(page, button);
  const editor = page.getByTestId('scenario-editor');
  await editor.waitFor();
  return editor;
}

/** The editor, on a device where this is the only saved scenario. */
export async function openInEditor(scenario: Scenario, options?: DeviceOptions): Promise<Page> {
  const language = options?.locale?.startsWith('es') ? 'es' : 'en';
  const database = await prepareDatabase({ scenarios: [scenario], settings: { language } });
  const page = await openWithDatabase(database, options);
  await openEditor(page, /^Edit(ar)?: /);
  return page;
}

export function stepRow(page: Page, position: number): Locator {
  return page.getByRole('group', { name: `Step ${position}`, exact: true });
}

export function stepCell(page: Page, position: number, name: 'Time offset' | 'Cue'): Locator {
  return stepRow(page, position).getByLabel(name, { exact: true });
}
