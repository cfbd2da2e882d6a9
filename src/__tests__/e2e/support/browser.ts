import { existsSync } from 'node:fs';
import path from 'node:path';

import type { LaunchOptions } from 'playwright-core';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const folders: string[] = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = PROGRAMS.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const found = candidates.find(existsSync);
  if (!found) throw new Error('No Chromium is on PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export function launchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
      '--no-proxy-server',
      // No name is ever looked up. `*.test` is loopback under a name that counts as plain HTTP.
      '--host-resolver-rules=MAP localhost 127.0.0.1, MAP *.test 127.0.0.1, MAP * ~NOTFOUND',
    ],
  };
}
