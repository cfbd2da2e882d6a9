// npm run test:crash -- [kills] [first seed]
import { closeBrowser } from '../support/app';
import { crashRepeatedly } from './crashRepeatedly';

const [count = 200, firstSeed = 1] = process.argv.slice(2).map(Number);
const seeds = Array.from({ length: count }, (_, index) => firstSeed + index);
const kills = [];

function report(kill) {
  kills.push(kill);
  console.log(JSON.stringify(kill));
}

crashRepeatedly(seeds, report)
  .then(() => {
    const countOf = (fact) => kills.filter((kill) => kill[fact]).length;
    console.log(
      `Nothing was lost in ${count} kills: ${countOf('inTransaction')} inside a transaction, ` +
        `and ${countOf('wasShown')} just after a save was shown.`,
    );
  })
  .finally(closeBrowser);
