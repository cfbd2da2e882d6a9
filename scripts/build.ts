/** Builds the web app into dist/. Arguments go to `expo export`, such as `--source-maps`. */
import { fromRoot } from './lib/paths';
import { buildWeb } from './web/buildWeb';
import { addServiceWorker } from './web/serviceWorker';

const site = fromRoot('dist');

buildWeb('.', site, process.argv.slice(2));
void addServiceWorker(site).then(() => console.log('The web app is in dist/.'));
