import { readFileSync } from 'node:fs';

import type { JSHandle, Page } from 'playwright-core';

import { DATABASE_NAME } from '@/services/storage/migrations';

import { fromRoot } from '../../../../scripts/lib/paths';
import { appUrl, type DeviceOptions, openTab } from './app';

/** expo-sqlite's own file layer, each module after those that it imports. */
const MODULES = ['sqlite-constants.js', 'VFS.js', 'FacadeVFS.js', 'AccessHandlePoolVFS.js'];
const CHUNK_BYTES = 6_000_000;

const WORKER = `
  import { AccessHandlePoolVFS } from './AccessHandlePoolVFS.js';
  import { SQLITE_OPEN_CREATE, SQLITE_OPEN_MAIN_DB } from './VFS.js';
  const opened = AccessHandlePoolVFS.create('expo-sqlite');
  async function answer({ write, read, at }) {
    const files = await opened;
    const flags = SQLITE_OPEN_CREATE | SQLITE_OPEN_MAIN_DB;
    const result = new DataView(new ArrayBuffer(8));
    files.jOpen('${DATABASE_NAME}', 1, flags, result);
    if (write) {
      files.jTruncate(1, at);
      return files.jWrite(1, Uint8Array.from(atob(write), (byte) => byte.charCodeAt(0)), at);
    }
    if (!read) return files.close();
    files.jFileSize(1, result);
    const bytes = new Uint8Array(Number(result.getBigInt64(0, true)));
    files.jRead(1, bytes, 0);
    return new FileReaderSync().readAsDataURL(new Blob([bytes])).split(',')[1];
  }
  onmessage = ({ data }) =>
    answer(data).then((value) => postMessage({ value }), (error) => postMessage({ error }));`;

function startWorker(page: Page): Promise<JSHandle<Worker>> {
  const sources = MODULES.map((name) => ({
    name,
    text: readFileSync(fromRoot(`node_modules/expo-sqlite/web/wa-sqlite/${name}`), 'utf8'),
  }));
  return page.evaluateHandle(
    (modules) => {
      const urls = new Map<string, string>();
      for (const { name, text } of modules) {
        const linked = text.replace(/'\.\/([\w.-]+)'/g, (_, file) => `'${urls.get(file)}'`);
        urls.set(name, URL.createObjectURL(new Blob([linked], { type: 'text/javascript' })));
      }
      return new Worker(urls.get('worker') ?? '', { type: 'module' });
    },
    [...sources, { name: 'worker', text: WORKER }],
  );
}

function ask(worker: JSHandle<Worker>, request: object): Promise<string> {
  return worker.evaluate(
    (target, message) =>
      new Promise<string>((resolve, reject) => {
        target.onmessage = ({ data }) => (data.error ? reject(data.error) : resolve(data.value));
        target.postMessage(message);
      }),
    request,
  );
}

/** Leaves the app for a plain file of its origin, so that the database's files are free. */
async function withFiles<Result>(
  page: Page,
  url: string | undefined,
  work: (worker: JSHandle<Worker>) => Promise<Result>,
): Promise<Result> {
  await page.goto(new URL('manifest.json', url ?? (await appUrl())).href);
  const worker = await startWorker(page);
  const result = await work(worker);
  await ask(worker, {});
  return result;
}

/** Replaces the browser's database, as with one from `prepareDatabase`. Then go to the app. */
export function putDatabase(page: Page, bytes: Buffer, url?: string): Promise<void> {
  return withFiles(page, url, async (worker) => {
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
      await ask(worker, { write: bytes.toString('base64', at, at + CHUNK_BYTES), at });
    }
  });
}

/** Closes the app and gives the bytes of its database. */
export function takeDatabase(page: Page, url?: string): Promise<Buffer> {
  return withFiles(page, url, async (worker) =>
    Buffer.from(await ask(worker, { read: true }), 'base64'),
  );
}

/** The app on a device that holds this database. */
export async function openWithDatabase(bytes: Buffer, options?: DeviceOptions): Promise<Page> {
  const page = await openTab(options);
  await putDatabase(page, bytes);
  await page.goto(await appUrl());
  return page;
}
