import { existsSync } from 'node:fs';

import {
  type Browser,
  type BrowserContext,
  type BrowserContextOptions,
  chromium,
  type Page,
} from 'playwright-core';

import { fromRoot } from '../../../../scripts/lib/paths';
import { serveFolder, type StaticServer } from '../../../../scripts/lib/staticServer';
import { launchOptions } from './browser';

export const sizes = {
  landscape: { width: 1180, height: 820 },
  portrait: { width: 820, height: 1180 },
  largeTablet: { width: 1366, height: 1024 },
  smallTablet: { width: 962, height: 601 },
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  smallPhone: { width: 360, height: 640 },
};

export interface DeviceOptions extends BrowserContextOptions {
  size?: keyof typeof sizes;
}

interface AppOptions extends DeviceOptions {
  /** A route such as `log?session=1`, or the whole address of another server. */
  path?: string;
}

interface Activity {
  requests: string[];
  /** Uncaught errors. A test fails if it leaves any here. */
  errors: string[];
}

const activities = new Map<Page, Activity>();
let browser: Promise<Browser> | undefined;
let server: Promise<StaticServer> | undefined;

/** The address of the production build. */
export async function appUrl(): Promise<string> {
  if (!existsSync(fromRoot('dist'))) throw new Error('Run `npm run build` first.');
  server ??= serveFolder(fromRoot('dist'));
  return (await server).url;
}

export function touchDevice({ size, ...options }: DeviceOptions = {}): BrowserContextOptions {
  return {
    viewport: sizes[size ?? 'landscape'],
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    serviceWorkers: 'block',
    ...options,
  };
}

/** An empty tab on a touch device with empty storage. */
export async function openTab(options?: DeviceOptions): Promise<Page> {
  browser ??= chromium.launch(launchOptions());
  return openTabIn(await (await browser).newContext(touchDevice(options)));
}

/** The context's first tab. `closeTabs` closes both. */
export async function openTabIn(context: BrowserContext): Promise<Page> {
  // Scripts run under tsx, whose compiled functions call this helper when they are sent to a page.
  await context.addInitScript('globalThis.__name = (target) => target');
  const activity: Activity = { requests: [], errors: [] };
  context.on('request', (request) => activity.requests.push(request.url()));
  context.on('weberror', (event) =>
    activity.errors.push(event.error().stack || `${event.error()}`),
  );
  const page = await context.newPage();
  activities.set(page, activity);
  return page;
}

/** A fresh install, with its disclaimer still to be accepted. */
export async function openApp({ path = '', ...options }: AppOptions = {}): Promise<Page> {
  const page = await openTab(options);
  await page.goto(new URL(path, await appUrl()).href);
  return page;
}

/** A fresh install, past the disclaimer. */
export async function openPump(options?: AppOptions): Promise<Page> {
  const page = await openApp(options);
  const accept = page.getByTestId('disclaimer-accept');
  await accept.tap();
  await accept.waitFor({ state: 'hidden' });
  return page;
}

export function activityOf(page: Page): Activity {
  const activity = activities.get(page);
  if (!activity) throw new Error('This page did not come from openTab');
  return activity;
}

/** Returns the errors that the pages left uncaught. */
export async function closeTabs(): Promise<string[]> {
  const open = [...activities];
  activities.clear();
  await Promise.all(open.map(([page]) => page.context().close()));
  return open.flatMap(([, { errors }]) => errors);
}

export async function closeBrowser(): Promise<void> {
  await (await browser)?.close();
  await (await server)?.close();
  browser = server = undefined;
}
