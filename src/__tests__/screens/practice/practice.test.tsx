import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { makeCode } from '@/services/practice/setWork';
import { practiceDeskOf } from '@/services/runtime/practice/practiceDesk';
import { builtInScenarios } from '@/services/scenario/builtInScenarios';

import { pressButton, tap } from '../../support/controls';
import { openPanel, renderApp } from '../../support/renderApp';
import { builtInBook, program, solve } from '../../support/student';

async function tapKeys(...testIds) {
  for (const testId of testIds) await tap(testId);
}

const briefOn = ({ runtime }) => practiceDeskOf(runtime).store.getState().task.brief;

async function practise(skill) {
  await tapKeys('soft-practice');
  await tap(await screen.findByRole('button', { name: skill }));
}

test('Practice is offered only on an idle pump, and only while it is turned on', async () => {
  const bedside = await renderApp();
  const { session, settings } = bedside.runtime;
  const isOfferedAfter = async (change) => {
    await act(async () => void (await change()));
    return screen.queryByRole('button', { name: 'Practice' }) !== null;
  };
  expect(await isOfferedAfter(() => bedside.program({ rate: 100 }))).toBe(false);
  expect(await isOfferedAfter(() => session.runScenario(builtInScenarios()[0]))).toBe(false);
  expect(await isOfferedAfter(session.newPatient)).toBe(true);
  expect(await isOfferedAfter(() => settings.save({ practiceEnabled: false }))).toBe(false);
});

test('a wrong weight gets its slip, its fields and the arithmetic, and then the next order', async () => {
  const bedside = await renderApp();
  await practise(/Weight-based dose/);
  const brief = briefOn(bedside);
  const { weightKg } = brief.patient;
  const weight = Number((weightKg * 2.2).toFixed(2));
  await act(async () => void program(bedside, brief, { weight }).accepted());

  const sheet = within(screen.getByTestId('practice-feedback-sheet'));
  expect(sheet.getByText('Likely slip: pounds for kilograms')).toBeTruthy();
  expect(sheet.getByText(/2\.2 times the ordered dose/)).toBeTruthy();
  expect(sheet.getByText(`Should be ${weightKg} kg`)).toBeTruthy();
  expect(sheet.getByLabelText(/Cancels: kg/)).toBeTruthy();
  await tap(sheet.getByRole('button', { name: 'Next order' }));
  await tapKeys('soft-question');
  expect(screen.getByText(/could be given as written/)).toBeTruthy();
});

test('the guided walk points at each next key', async () => {
  await renderApp();
  await practise(/First infusion/);
  for (const testId of ['key-channel-select', 'module-A-door', 'module-A-door']) {
    const control = within(screen.getByTestId(testId));
    expect(control.getByTestId('pointer', { includeHiddenElements: true })).toBeTruthy();
    await tapKeys(testId);
  }
  expect(screen.getByText('Tap the entry that matches the bag')).toBeTruthy();
});

test('a skill with no suitable drug says so', async () => {
  await renderApp({ records: { deleteDrugs: 'all' } });
  await practise(/Bolus/);
  expect(screen.getByText('The drug library has no suitable drug for this skill.')).toBeTruthy();
});

test('a finished set is shared as a PDF with the learner’s name', async () => {
  const bedside = await renderApp();
  const code = makeCode(builtInBook, ['titration'], 1);
  await tapKeys('soft-practice', 'soft-setWork', ...[...code].map((digit) => `key-${digit}`));
  for (let orders = 0; orders < 10; orders += 1) {
    await tapKeys('key-enter');
    await act(async () => void solve(bedside, briefOn(bedside)));
  }
  fireEvent.changeText(screen.getByLabelText('Your name'), 'Ada');
  await pressButton('Share PDF');
  const [file] = bedside.device.files.pdfs;
  expect(file.name).toBe(`infudojo-${code}.pdf`);
  expect(file.html).toContain('Ada: 10 of 10 right');
});

test('the instructor makes a code from the Scenario List by choosing skills', async () => {
  await openPanel(await renderApp());
  await tap('open-scenarios');
  await pressButton('Set work');
  await tap(await screen.findByRole('checkbox', { name: 'Bolus' }));
  expect(screen.getAllByText(/^\d+\. .*, bolus: /)).toHaveLength(10);
  const first = screen.getByTestId('set-work-code').props.children;
  await pressButton('Another set');
  expect(screen.getByTestId('set-work-code')).not.toHaveTextContent(first);
});
