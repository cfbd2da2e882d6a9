import { runExpo } from '../lib/expoCli';
import { BASE_PLACEHOLDER, relocate } from './relocate';
import { writeRoutePages } from './routePages';

/** Exports an Expo project as a site that works from any folder of a plain static host. */
export function buildWeb(project: string, site: string, expoFlags: string[] = []): void {
  console.log('Bundling for the web. The first time takes a minute or two.');
  runExpo(project, ['export', '--platform', 'web', '--output-dir', site, ...expoFlags], {
    INFUDOJO_BASE_PATH: BASE_PLACEHOLDER,
  });
  relocate(site);
  writeRoutePages(site);
}
