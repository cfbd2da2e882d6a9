import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';

type Action = () => Promise<unknown>;

export interface Download {
  name: string;
  bytes: Buffer;
  /** The bytes as UTF-8, with any byte order mark kept. */
  text: string;
}

export async function captureDownload(page: Page, action: Action): Promise<Download> {
  const [download] = await Promise.all([page.waitForEvent('download'), action()]);
  const bytes = await readFile(await download.path());
  return { name: download.suggestedFilename(), bytes, text: bytes.toString('utf8') };
}

/** Answers the real file picker that the action opens. */
export async function pickFile(
  page: Page,
  action: Action,
  { name, content }: { name: string; content: string | Uint8Array },
): Promise<void> {
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), action()]);
  const buffer = Buffer.from(content);
  await picker.setFiles({ name, buffer, mimeType: 'application/octet-stream' });
}

/** Returns the HTML document that the action sends to the print dialog. */
export async function capturePrint(page: Page, action: Action): Promise<string> {
  const frame = page.locator('#print-frame');
  await frame.evaluateAll((earlier) => earlier.forEach((element) => element.remove()));
  await action();
  return (await frame.getAttribute('srcdoc')) ?? '';
}
