// `npm run test:practice` plays 10,000 generated orders. With `-- SEED` it replays one.
import { checkSeeds, seedsUpTo } from './support/practiceSeeds';
import { builtInBook } from './support/student';

const replayed = process.argv[2];
const seeds = replayed ? [Number(replayed)] : seedsUpTo(10_000);

const { safe, unsafe, named, untypable } = checkSeeds(builtInBook, seeds);
console.log(
  `${safe} safe orders were carried out and judged right, and ${unsafe} unsafe ones met a limit. ` +
    `${named} planted slips were judged wrong and named; the keypad refused ${untypable} more.`,
);
