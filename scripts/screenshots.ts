/** Makes each picture of docs/images/, or those named as arguments, from the build in dist/. */
import { prepareDatabase } from '@dev/database/nodeDatabase';
import { sampleHistory } from '@dev/sampleHistory';
import type { Page } from 'playwright-core';

import { closeBrowser, closeTabs, openPump } from '@/__tests__/e2e/support/app';
import { openWithDatabase } from '@/__tests__/e2e/support/database';
import { openInEditor, stepRow } from '@/__tests__/e2e/support/editor';
import { openLibrary, pickLibrary } from '@/__tests__/e2e/support/importing';
import { screenshot } from '@/__tests__/e2e/support/look';
import { openPanel } from '@/__tests__/e2e/support/panel';
import { answerByTouch } from '@/__tests__/e2e/support/practice';
import { openAt } from '@/__tests__/e2e/support/scene';
import { tap, tapLabel } from '@/__tests__/e2e/support/touch';
import { type Bedside, libraryDrug, minutes, playing } from '@/__tests__/support/bedside';
import { sample } from '@/__tests__/support/importing';
import { US } from '@/__tests__/support/locales';
import { ownCopyOf } from '@/__tests__/support/ownScenarios';
import { builtInScenario, toNextStep } from '@/__tests__/support/plays';
import { inScenario } from '@/__tests__/support/scenes';
import { builtInBook, rightFigures, typing } from '@/__tests__/support/student';
import { nextExercise } from '@/services/practice/nextExercise';
import { noProgress, PROGRESS_KEY } from '@/services/practice/progress';

import { fromRoot } from './lib/paths';

const LESSON_DAY = Date.UTC(2027, 0, 7, 10);
/** A flashing light may be caught while it is dark. */
const STILL = { reducedMotion: 'reduce' } as const;

function titratingDuringAnAlarm(): Bedside {
  const weightKg = 80;
  const saline = libraryDrug('ICU:sodium-chloride');
  const heparin = libraryDrug('ICU:heparin-by-weight');
  const drawnUp = {
    ...libraryDrug('ICU:dexmedetomidine'),
    concentrationAmount: 200,
    diluentMl: 50,
  };
  const pressor = builtInScenario('pressor-occlusion');
  // With no spare to choose, what hangs follows each program.
  const initialState = { ...pressor.initialState, spares: [] };
  const bedside = playing({ ...pressor, initialState, steps: [] });
  bedside.attach('B').program({ slot: 'B', drug: saline, rate: 125, vtbi: 1000 });
  bedside.attach('C').program({ slot: 'C', drug: heparin, weightKg, dose: 18 });
  bedside.attach('D', 'syringe');
  bedside.program({ slot: 'D', syringeSizeMl: 50, drug: drawnUp, weightKg, dose: 0.5, vtbi: 48 });
  bedside.send({ type: 'readOrders' }).wait(minutes(90));
  return bedside.inject('C', 'air').select('A').type('0.15');
}

async function feedbackOnTenfoldDose(): Promise<Page> {
  const progress = noProgress('docs');
  const exercise = nextExercise(builtInBook, progress, 'weight');
  const documents = { [PROGRESS_KEY]: progress };
  const page = await openWithDatabase(await prepareDatabase({ documents }));
  await tapLabel(page, 'Practice');
  await tapLabel(page, /^Weight-based dose/);
  const dose = rightFigures(exercise.brief).dose * 10;
  await answerByTouch(page, exercise, US, typing({ dose }));
  await page.getByTestId('practice-feedback-sheet').waitFor();
  return page;
}

async function panelInMidRun(): Promise<Page> {
  const bedside = inScenario('pressor-occlusion').send({ type: 'readOrders' });
  const page = await openAt(toNextStep(bedside));
  await openPanel(page);
  return page;
}

async function editorSteps(): Promise<Page> {
  const page = await openInEditor(ownCopyOf('battery-failure'));
  await stepRow(page, 4).evaluate((row) => row.scrollIntoView({ block: 'center' }));
  return page;
}

async function debriefOfWrongWeight(): Promise<Page> {
  const database = await prepareDatabase(...sampleHistory(LESSON_DAY));
  const page = await openWithDatabase(database, { size: 'portrait' });
  await openPanel(page);
  await tap(page, 'open-history');
  await page.getByTestId('session-row').first().tap();
  await page.getByTestId('timeline').getByRole('button').first().waitFor();
  return page;
}

async function importPreview(): Promise<Page> {
  const page = await openLibrary(await openPump());
  await pickLibrary(page, sample('pharmacy-export'));
  await page.getByTestId('import-counts').waitFor();
  return page;
}

const PICTURES: Record<string, () => Promise<Page>> = {
  pump: () => openAt(titratingDuringAnAlarm(), STILL),
  'phone-spanish': () =>
    openAt(titratingDuringAnAlarm(), { ...STILL, size: 'phone', locale: 'es-ES' }),
  'practice-feedback': feedbackOnTenfoldDose,
  panel: panelInMidRun,
  editor: editorSteps,
  debrief: debriefOfWrongWeight,
  import: importPreview,
};

async function main(names: string[]): Promise<void> {
  const all = Object.keys(PICTURES);
  for (const name of names.length > 0 ? names : all) {
    if (!all.includes(name)) throw new Error(`No picture is named ${name}: ${all.join(', ')}`);
    const file = `docs/images/${name}.png`;
    await screenshot(await PICTURES[name](), fromRoot(file));
    const [pageError] = await closeTabs();
    if (pageError) throw new Error(pageError);
    console.log(file);
  }
}

void main(process.argv.slice(2)).finally(closeBrowser);
