/** Builds the web app and serves it on localhost. It keeps no offline copy, which would go stale. */
import { parseArgs } from 'node:util';

import { fromRoot } from './lib/paths';
import { serveFolder } from './lib/staticServer';
import { buildWeb } from './web/buildWeb';

const { values } = parseArgs({
  options: {
    'stand-ins': { type: 'boolean' },
    // A browser keeps data by port, so a busy port is an error, not a reason to take another.
    port: { type: 'string', default: process.env.PORT ?? '8081' },
  },
});
const project = values['stand-ins'] ? 'dev' : '.';
const site = fromRoot(project, 'dist-dev');

buildWeb(project, site);
serveFolder(site, Number(values.port)).then(
  ({ url }) => console.log(`InfuDojo is at ${url} (Ctrl+C stops it)`),
  (error: Error) => {
    console.error(`${error.message}\nTo use another port: npm run dev -- --port 8082`);
    process.exitCode = 1;
  },
);
