import path from 'node:path';

import { generateSW } from 'workbox-build';

import { routeNames } from './routePages';
import { addPageScript } from './siteFiles';

/** The wait keeps the download of the offline copy from slowing the pump's first start. */
const REGISTER = `
  addEventListener('load', () => setTimeout(() => {
    navigator.serviceWorker?.register(basePath + '/sw.js').catch(console.warn);
  }, 1000));
`;

/** Makes the site keep a whole copy of itself on the first visit. */
export async function addServiceWorker(site: string): Promise<void> {
  addPageScript(site, REGISTER);
  const { warnings } = await generateSW({
    swDest: path.join(site, 'sw.js'),
    cacheId: 'infudojo',
    globDirectory: site,
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json', '**/*.map'],
    maximumFileSizeToCacheInBytes: 10_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    ignoreURLParametersMatching: [/.*/],
    // Only the app's own addresses: the rest of a school's site may lie under the same folder.
    navigateFallback: 'index.html',
    navigateFallbackAllowlist: routeNames().map((name) => new RegExp(`/${name}(\\?|$)`)),
    // A new version waits until the app is closed, so a run keeps the files that it began with.
    skipWaiting: false,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
