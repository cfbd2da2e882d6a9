import { exercisesOf, makeCode } from '@/services/practice/setWork';
import { SET_SKILLS } from '@/services/practice/skills';
import { briefInWords } from '@/services/reports/practiceOrderWords';

import { SPAIN, US } from '../support/locales';
import { builtInBook, rightFigures, typing } from '../support/student';
import { openPump } from './support/app';
import { capturePrint } from './support/files';
import { misfits } from './support/fit';
import { cutOffTexts, doubleText } from './support/largeText';
import { axeViolations } from './support/look';
import { openPanel } from './support/panel';
import { answerByTouch } from './support/practice';
import { centreOf, tap, tapLabel, tapNumber } from './support/touch';

async function orderCard(page) {
  const words = await page.getByTestId('practice-order').innerText();
  return words.replace(/[\n\u00a0]/g, ' ');
}

async function typeCode(page, code) {
  await tap(page, 'soft-practice');
  await page.getByText(/Start here|Empiece aquí/).waitFor();
  await tap(page, 'soft-setWork');
  await tapNumber(page, code);
  await tap(page, 'key-enter');
}

test('a set is finished on a phone in Spanish, across a reload, and prints on one page', async () => {
  const code = makeCode(builtInBook, SET_SKILLS, 1);
  const exercises = exercisesOf(builtInBook, code);
  const slipped = exercises.find(({ brief }) => brief.skill === 'syringe');
  const page = await openPump({ size: 'phone', locale: 'es-ES' });
  await typeCode(page, code);

  for (const [index, exercise] of exercises.entries()) {
    expect(await orderCard(page)).toContain(briefInWords(exercise.brief, SPAIN));
    expect(await misfits(page)).toEqual([]);
    const slip = typing({ dose: rightFigures(exercise.brief).dose * 10 });
    await answerByTouch(page, exercise, SPAIN, exercise === slipped ? slip : undefined);
    if (index === 9) break;
    await page.getByText('Respuesta anotada').waitFor();
    await tapLabel(page, 'Siguiente orden');
    if (index !== 3) continue;
    // The list is read back from the database, so by then the answer has been written.
    await tapLabel(page, 'Salir');
    await tap(page, 'soft-exit', 'soft-practice');
    await page.getByText('Orden 5 de 10').waitFor();
    await page.reload();
    await tapLabel(page, 'Práctica');
    await tapLabel(page, /^Continuar la tarea/);
  }

  const result = page.getByTestId('practice-result-sheet');
  expect(await result.innerText()).toContain('9 de 10 correctas');
  expect(await axeViolations(page)).toEqual([]);
  await page.getByLabel('Su nombre').fill('Inés <b>');
  await tapLabel(result, /Incorrecto/);
  await page.getByText('Error probable: factor de diez').waitFor();
  expect(await axeViolations(page)).toEqual([]);
  await tapLabel(page, 'Atrás');

  const html = await capturePrint(page, () => tapLabel(page, 'Imprimir'));
  const paper = await page.context().newPage();
  await paper.setContent(html);
  expect(await paper.locator('h2').innerText()).toBe('Inés <b>: 9 de 10 correctas');
  const pdf = await paper.pdf({ format: 'Letter' });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test.each(['smallPhone', 'phoneLandscape', 'landscape'])(
  'following the pointer gives a right first infusion on %s',
  async (size) => {
    const page = await openPump({ size });
    await tapLabel(page, 'Practice');
    await page.getByText('Start here').waitFor();
    expect(await axeViolations(page)).toEqual([]);
    await tapLabel(page, /^First infusion/);
    expect([...(await misfits(page)), ...(await axeViolations(page))]).toEqual([]);

    const feedback = page.getByTestId('practice-feedback-sheet');
    for (let taps = 0; taps < 20 && !(await feedback.isVisible()); taps += 1) {
      const pointed = page.getByTestId('pointer').locator('..');
      await pointed.tap({ trial: true });
      const { x, y } = await centreOf(pointed);
      await page.touchscreen.tap(x, y);
    }
    expect(await feedback.innerText()).toMatch(/^Right\n[^]*The patient gets/);
  },
);

test('the instructor’s code gives another device the orders on the instructor’s page', async () => {
  const page = await openPump({ size: 'phone' });
  await openPanel(page);
  await tap(page, 'open-settings', 'open-set-work');
  await tapLabel(page, 'Weight-based dose', 'checkbox');
  const code = (await page.getByTestId('set-work-code').innerText()).replaceAll(' ', '');
  const order = briefInWords(exercisesOf(builtInBook, code)[0].brief, US);
  await page.getByText(`1. ${order}`).waitFor();
  expect(await axeViolations(page)).toEqual([]);
  await doubleText(page);
  expect(await cutOffTexts(page)).toEqual([]);

  const learner = await openPump({ size: 'portrait' });
  await typeCode(learner, code);
  expect(await orderCard(learner)).toContain(order);
  expect(await misfits(learner)).toEqual([]);
});
