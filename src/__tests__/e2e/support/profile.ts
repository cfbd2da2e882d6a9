import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium, type Page } from 'playwright-core';

import { type DeviceOptions, touchDevice } from './app';
import { launchOptions } from './browser';

export interface Profile {
  folder: string;
  /** Starts a browser on this profile. The one before must have ended. */
  launch(options?: DeviceOptions): Promise<Page>;
  remove(): Promise<void>;
}

/** A browser profile on disk. `openTab` keeps its storage in memory, as a private window does. */
export async function createProfile(): Promise<Profile> {
  const folder = await mkdtemp(path.join(tmpdir(), 'infudojo-profile-'));
  let page: Page | undefined;
  async function launch(options?: DeviceOptions): Promise<Page> {
    const settings = { ...launchOptions(), ...touchDevice(options) };
    const context = await chromium.launchPersistentContext(folder, settings);
    page = context.pages()[0] ?? (await context.newPage());
    return page;
  }
  async function remove(): Promise<void> {
    await page?.context().close();
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  }
  return { folder, launch, remove };
}

export async function withProfile<Result>(
  visit: (profile: Profile) => Promise<Result>,
): Promise<Result> {
  const profile = await createProfile();
  try {
    return await visit(profile);
  } finally {
    await profile.remove();
  }
}
