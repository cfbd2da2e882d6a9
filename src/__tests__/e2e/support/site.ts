import { cpSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type BrowserContext, chromium, type Page } from 'playwright-core';

import { fromRoot } from '../../../../scripts/lib/paths';
import { serveFolder } from '../../../../scripts/lib/staticServer';
import { rewriteFile, SCRIPTS_FOLDER } from '../../../../scripts/web/siteFiles';
import { touchDevice } from './app';
import { launchOptions } from './browser';

/** With a space, and a folder that is named like one of the app's routes. */
const SUB_PATH = 'skills lab/library/';

interface SchoolSite {
  url: string;
  /** Requests that failed, and uncaught errors. */
  failures: string[];
  /** Opens the app in a newly started browser, which keeps what earlier visits stored. */
  visit(route?: string): Promise<Page>;
  /** Gives every script a new name and removes the old ones, as a new release does. */
  publishUpdate(): void;
  goOffline(): Promise<void>;
  remove(): Promise<void>;
}

function publishUpdate(site: string): void {
  const scripts = path.join(site, SCRIPTS_FOLDER);
  const renamed = (text: string): string =>
    text.replaceAll(`${SCRIPTS_FOLDER}/`, `${SCRIPTS_FOLDER}/next-`);
  for (const name of readdirSync(scripts)) {
    rewriteFile(path.join(scripts, name), renamed);
    renameSync(path.join(scripts, name), path.join(scripts, `next-${name}`));
  }
  rewriteFile(path.join(site, 'index.html'), renamed);
  rewriteFile(path.join(site, 'sw.js'), (code) =>
    renamed(code).replaceAll('revision:"', 'revision:"next-'),
  );
}

/** The production build, copied under a sub-path of another site, and a tablet to visit it. */
export async function schoolSite(): Promise<SchoolSite> {
  const folder = mkdtempSync(path.join(tmpdir(), 'infudojo-site-'));
  const site = path.join(folder, 'www', SUB_PATH);
  cpSync(fromRoot('dist'), site, { recursive: true });
  const server = await serveFolder(path.join(folder, 'www'));
  const url = new URL(SUB_PATH, server.url).href;
  const failures: string[] = [];
  let tablet: BrowserContext | undefined;

  return {
    url,
    failures,
    async visit(route = '') {
      await tablet?.close();
      tablet = await chromium.launchPersistentContext(path.join(folder, 'profile'), {
        ...launchOptions(),
        ...touchDevice({ serviceWorkers: 'allow' }),
      });
      const page = await tablet.newPage();
      page.on('pageerror', (error) => failures.push(error.message));
      page.on('response', (answer) => answer.status() >= 400 && failures.push(answer.url()));
      page.on('requestfailed', (request) => {
        const leftThePage = request.failure()?.errorText === 'net::ERR_ABORTED';
        if (!leftThePage) failures.push(request.url());
      });
      await page.goto(url + route);
      return page;
    },
    publishUpdate: () => publishUpdate(site),
    goOffline: server.close,
    async remove() {
      await tablet?.close();
      await server.close();
      rmSync(folder, { recursive: true, maxRetries: 5 });
    },
  };
}
