/**
 * Expo fixes a site's base path when it bundles, but a school copies the folder wherever it has
 * room. So the site is bundled with a placeholder, and the page works its path out when it loads.
 */
import { readdirSync, renameSync } from 'node:fs';
import path from 'node:path';

import { addPageScript, rewriteFile, SCRIPTS_FOLDER } from './siteFiles';

export const BASE_PLACEHOLDER = '/__base__';

const FIND_BASE_PATH = String.raw`
  window.basePath = location.pathname.replace(/\/[^/]*$/, '');
  if (location.pathname.endsWith('/index.html')) history.replaceState(null, '', './');
`;

function relocateScript(code: string, isWorker: boolean): string {
  const toSite = path.posix.relative(SCRIPTS_FOLDER, '.');
  const relocated = code
    .replace(`sourceMappingURL=${BASE_PLACEHOLDER}`, `sourceMappingURL=${toSite}`)
    .replaceAll(String.raw`\"${BASE_PLACEHOLDER}\"`, String.raw`\"\"`)
    .replace(new RegExp(`"${BASE_PLACEHOLDER}([^"]*)"`, 'g'), (_, rest: string) =>
      isWorker ? `"${toSite}${rest}"` : `(window.basePath+"${rest}")`,
    );
  if (relocated.includes(BASE_PLACEHOLDER)) {
    throw new Error('The bundle holds the base path in a form that cannot be made relative');
  }
  return relocated;
}

/** Git and many hosts' upload tools skip any folder that is named node_modules. */
function renameLibraryAssets(site: string, scripts: string[]): void {
  const folder = readdirSync(site, { recursive: true, encoding: 'utf8' })
    .map((entry) => entry.replaceAll(path.sep, '/'))
    .find((entry) => entry.endsWith('node_modules'));
  if (!folder) return;
  renameSync(path.join(site, folder), path.join(site, 'assets/libraries'));
  for (const script of scripts) {
    rewriteFile(script, (code) => code.replaceAll(`/${folder}/`, '/assets/libraries/'));
  }
}

export function relocate(site: string): void {
  const scripts = readdirSync(path.join(site, SCRIPTS_FOLDER))
    .filter((name) => name.endsWith('.js'))
    .map((name) => path.join(site, SCRIPTS_FOLDER, name));
  for (const script of scripts) {
    const isWorker = path.basename(script).startsWith('worker-');
    rewriteFile(script, (code) => relocateScript(code, isWorker));
  }
  renameLibraryAssets(site, scripts);
  rewriteFile(path.join(site, 'index.html'), (html) => html.replaceAll(`${BASE_PLACEHOLDER}/`, ''));
  addPageScript(site, FIND_BASE_PATH);
}
