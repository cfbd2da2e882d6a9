import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium, type Page } from 'playwright-core';

import { type DeviceOptions, touchDevice } from './app';
import { launchOptions } from './browser';

interface Profile {
  folder: string;
  /** Starts a browser on this profile. The one before must have ended. */
  launch(options?: DeviceOptions): Promise<Page>;
}

/** A browser profile on disk. `openTab` keeps its storage in memory, as a private window does. */
export async function withProfile<Result>(
  visit: (profile: Profile) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(path.join(tmpdir(), 'infudojo-profile-'));
  let page: Page | undefined;
  async function launch(options?: DeviceOptions): Promise<Page> {
    const settings = { ...launchOptions(), ...touchDevice(options) };
    const context = await chromium.launchPersistentContext(folder, settings);
    page = context.pages()[0] ?? (await context.newPage());
    return page;
  }
  try {
    return await visit({ folder, launch });
  } finally {
    await page?.context().close();
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  }
}
