import { spawnSync } from 'node:child_process';

import { fromRoot } from './paths';

/** Runs Expo's command line in a project's folder, with no network, and returns what it printed. */
export function runExpo(project: string, args: string[], env: Record<string, string> = {}): string {
  const cli = require.resolve('expo/bin/cli');
  const { status, stdout } = spawnSync(process.execPath, [cli, ...args], {
    cwd: fromRoot(project),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
    encoding: 'utf8',
  });
  if (status !== 0) throw new Error(`expo ${args[0]} failed, for the reason above`);
  return stdout;
}
