// `npm run test:simulation` runs a million commands. With `-- SEED` it replays one session.
import { COMMANDS_PER_SESSION, simulate } from './support/simulation';

const COMMANDS = 1_000_000;

const replayed = process.argv[2];
const seeds = replayed
  ? [Number(replayed)]
  : Array.from({ length: COMMANDS / COMMANDS_PER_SESSION }, (_, index) => index + 1);

const eventCount = seeds.reduce((count, seed) => count + simulate(seed).events.length, 0);
console.log(
  `${seeds.length * COMMANDS_PER_SESSION} commands in ${seeds.length} sessions logged ` +
    `${eventCount} events and broke no invariant.`,
);
