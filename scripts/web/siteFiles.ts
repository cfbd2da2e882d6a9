import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Where Expo puts a site's scripts. */
export const SCRIPTS_FOLDER = '_expo/static/js/web';

export function rewriteFile(file: string, change: (text: string) => string): void {
  writeFileSync(file, change(readFileSync(file, 'utf8')));
}

/** Adds a script to the site's page. It runs before the app's own. */
export function addPageScript(site: string, script: string): void {
  rewriteFile(path.join(site, 'index.html'), (html) =>
    html.replace('</head>', () => `<script>${script}</script>\n</head>`),
  );
}
