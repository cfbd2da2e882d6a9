import type { Page } from 'playwright-core';

import { prepareDatabase } from '../../../../dev/database/nodeDatabase';
import type { Bedside } from '../../support/bedside';
import { storedSession } from '../../support/records';
import { type DeviceOptions, openPump } from './app';
import { openWithDatabase } from './database';
import { tap } from './touch';

/** The app with its pump as this bedside left it, reached by resuming a stored session. */
export async function openAt({ state, events }: Bedside, options?: DeviceOptions): Promise<Page> {
  if (events.length === 0) return openPump(options);
  const checkpoint = { sessionId: 'scene', savedAt: Date.now(), state };
  const database = await prepareDatabase(storedSession('scene', events), { checkpoint });
  const page = await openWithDatabase(database, options);
  await tap(page, 'resume-session');
  await page.getByTestId('resume-session').waitFor({ state: 'hidden' });
  return page;
}
