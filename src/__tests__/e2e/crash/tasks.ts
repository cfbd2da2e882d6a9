import { realMsOf } from '@/services/pump/clock';

import { lines, TEMPLATE_HEADER } from '../../support/importing';
import { openEditor } from '../support/editor';
import { openLibrary, pickLibrary } from '../support/importing';
import { runScenario } from '../support/panel';
import { tapLabel } from '../support/touch';

/** More than SQLite's cache holds, so that the file is changed before the commit. */
const IMPORT_ROWS = 4000;

const field = (page, name) =>
  page.getByRole('textbox', { name: new RegExp(`^${name}( \\(|$)`) }).first();
const names = (records) => records.map(({ name }) => name.en).sort();

/**
 * Each task goes through the screens as far as the control that writes, and returns:
 * - `control`, and `withinMs`: the kill comes up to that long after it is tapped
 * - `shown`: an XPath that appears once the screen says that the work is saved
 * - `expected`: the names that the tables which it changes must then hold
 * - `check`: anything more to hold the database to
 */
export const TASKS = {
  async drug(page, seed, before) {
    await openLibrary(page);
    await tapLabel(page, 'Add drug');
    await field(page, 'Name').fill(`Drug ${seed}`);
    await field(page, 'Amount').fill('20');
    await field(page, 'Volume').fill('100');
    await tapLabel(page, /^Dose unit/);
    await tapLabel(page, 'mcg/kg/min', 'radio');
    return { ...saving(page), expected: { drugs: [...before.drugs, `Drug ${seed}`].sort() } };
  },

  async scenario(page, seed) {
    await openEditor(page, /^Edit: /);
    await field(page, 'Name').fill(`Scenario ${seed}`);
    return { ...saving(page), expected: { scenarios: [`Scenario ${seed}`] } };
  },

  async import(page, seed) {
    const drugs = Array.from({ length: IMPORT_ROWS }, (_, row) => `Batch ${seed} drug ${row}`);
    const rows = drugs.map((name, row) => `Ward ${row % 20},${name},20,mg,100,mg/h,,,5,10`);
    await openLibrary(page);
    await pickLibrary(page, lines(TEMPLATE_HEADER, ...rows));
    await tapLabel(page, 'Replace', 'radio');
    return {
      control: page.getByTestId('import-confirm'),
      withinMs: 1500,
      shown: '//*[@data-testid="import-done"]',
      expected: { drugs: drugs.sort() },
    };
  },

  async run(page, seed) {
    await runScenario(page, 1 + (seed % 13));
    const startedAt = Date.now();
    return {
      control: page.getByTestId('module-A-door'),
      withinMs: 8000,
      check({ checkpoint }, killedAt) {
        const isThisRun = checkpoint?.savedAt >= startedAt;
        const keptMs = isThisRun ? realMsOf(checkpoint.state.pump.clock) : 0;
        const lostMs = killedAt - startedAt - keptMs;
        if (lostMs > 5000) throw new Error(`Resuming would lose ${lostMs} ms`);
      },
    };
  },
};

function saving(page) {
  return {
    control: page.getByRole('button', { name: 'Save', exact: true }),
    withinMs: 150,
    shown: '//*[@role="alert"][starts-with(., "Saved")]',
  };
}

export function namesIn({ drugs, scenarios }) {
  return { drugs: names(drugs), scenarios: names(scenarios) };
}
