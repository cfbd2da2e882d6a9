import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { fromRoot } from '../lib/paths';

/** The addresses beside the pump's own. Routes are flat, so a file's name is its address. */
export function routeNames(): string[] {
  return readdirSync(fromRoot('app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => path.basename(file, '.tsx'))
    .filter((name) => name !== 'index' && /^[a-z]/.test(name));
}

/**
 * A static host knows no routes, so each gets a page for a reload or a bookmark to land on. A
 * page load always starts locked, so that page only has to lead to the pump.
 */
export function writeRoutePages(site: string): void {
  for (const name of routeNames()) {
    const pump = `location.pathname.slice(0, location.pathname.lastIndexOf('/${name}') + 1)`;
    mkdirSync(path.join(site, name));
    writeFileSync(
      path.join(site, name, 'index.html'),
      `<!doctype html><title>InfuDojo</title><script>location.replace(location.origin + ${pump})</script>\n`,
    );
  }
}
