/** Bundles both entries, and fails if a shipped bundle holds a file that is not the app's. */
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './lib/expoCli';
import { fromRoot } from './lib/paths';
import { buildWeb } from './web/buildWeb';

const NOT_SHIPPED = /^\/?(dev|scripts|src\/__tests__)\//;

/** The files that went into a bundle, by its source maps. */
function bundledFiles(project: string, platform: string): string[] {
  const output = mkdtempSync(fromRoot(project, 'dist-check-'));
  try {
    const flags = ['--source-maps', '--no-bytecode'];
    if (platform === 'web') buildWeb(project, output, flags);
    else runExpo(project, ['export', '--platform', platform, '--output-dir', output, ...flags]);
    return readdirSync(output, { recursive: true, encoding: 'utf8' })
      .filter((file) => file.endsWith('.map'))
      .flatMap((file) => JSON.parse(readFileSync(path.join(output, file), 'utf8')).sources);
  } finally {
    rmSync(output, { recursive: true, force: true });
  }
}

function expectFile(files: string[], wanted: string): void {
  if (!files.includes(wanted)) throw new Error(`The bundle lacks ${wanted}`);
}

for (const platform of ['web', 'ios', 'android']) {
  const files = bundledFiles('.', platform);
  expectFile(files, '/src/services/device/deviceServices.ts');
  const strays = files.filter((file) => NOT_SHIPPED.test(file));
  if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}`);
  console.log(`${platform}: ${files.length} files bundled, none from dev/, scripts/ or the tests`);
}

expectFile(bundledFiles('dev', 'web'), '/standIns/device.ts');
console.log('The dev entry bundles, with its stand-ins');
