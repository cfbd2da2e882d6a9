import { act, screen } from 'expo-router/testing-library';

import { libraryDrug } from '@/__tests__/support/bedside';
import { ownCopyOf, scenarioWithSteps } from '@/__tests__/support/ownScenarios';

import { form, openEditor, pressAndWait } from './editorDriver';

const cues = () => screen.getAllByLabelText('Cue').map((cell) => cell.props.value);

test('a name is all that a new scenario needs', async () => {
  const app = await openEditor();
  await pressAndWait('Save');
  expect(form.text('This is required.')).toBeOnTheScreen();
  expect(await app.savedScenario()).toBeUndefined();

  form.type('Name', ' Air drill ');
  await pressAndWait('Save');
  expect(await app.savedScenario()).toMatchObject({ name: { en: 'Air drill' }, builtIn: false });
  expect(screen).toHavePathname('/');
});

test('a failed write says so and keeps the form', async () => {
  const app = await openEditor();
  form.type('Name', 'Air drill');
  app.repository.failWrites(1);
  await pressAndWait('Save');
  expect(form.text('Could not save — try again')).toBeOnTheScreen();
  expect(form.control('Name')).toHaveDisplayValue('Air drill');

  await pressAndWait('Save');
  expect((await app.savedScenario()).name.en).toBe('Air drill');
});

test('a program shows the figure that follows from the typed one, and meets the hard limit', async () => {
  await openEditor({ scenario: ownCopyOf('pressor-occlusion') });
  const program = form.group('What is programmed');
  expect(program.text('Works out at 0.1 mcg/kg/min')).toBeOnTheScreen();
  program.type('Dose (mcg/kg/min)', '1,5');
  expect(program.text('Works out at 450 mL/h')).toBeOnTheScreen();

  await pressAndWait('Save');
  expect(program.text(/^1.5 mcg\/kg\/min is above the hard limit of 1 /)).toBeOnTheScreen();
});

test('a program that differs from what hangs is pointed out, and its old figure is dropped', async () => {
  await openEditor({ scenario: ownCopyOf('pressor-occlusion') });
  expect(form.text(/^What hangs is not/)).toBeNull();
  form.pick('Library entry', 'Norepinephrine 16 mg/250 mL');
  expect(form.text(/^What hangs is not/)).toBeOnTheScreen();
  expect(form.control('Rate (mL/h)')).toHaveDisplayValue('');
});

test('a fault inside a closed part opens it', async () => {
  await openEditor({ scenario: ownCopyOf('heparin-nomogram') });
  form.press('Delete Step 2');
  form.group('Step 1').type('Time offset', '1.30');
  await pressAndWait('Save');
  expect(form.group('Check 4').text(/^That step no longer exists/)).toBeOnTheScreen();
  expect(form.group('Step 1').text(/Type seconds \(90\) or minutes/)).toBeOnTheScreen();
});

test('rows are moved, duplicated and deleted, and a deletion can be undone', async () => {
  await openEditor({ scenario: scenarioWithSteps(3) });
  form.press('Move step 1 down');
  form.press('Duplicate step 3');
  form.press('Delete Step 1');
  expect(cues()).toEqual(['1', '3', '3']);
  form.press('Undo');
  expect(cues()).toEqual(['2', '1', '3', '3']);
});

test('a 51st step cannot be added', async () => {
  await openEditor({ scenario: scenarioWithSteps(50) });
  form.press('Add step');
  form.press('Duplicate step 1');
  expect(cues()).toHaveLength(50);
  expect(form.text('There can be at most 50.')).toBeOnTheScreen();
});

test('each scenario’s draft comes back after a restart, and can be discarded', async () => {
  const { device, repository, wait } = await openEditor({ scenario: scenarioWithSteps(1) });
  form.type('Time offset', '2:');
  screen.unmount();

  await openEditor({ device, repository });
  expect(form.control('Name')).toHaveDisplayValue('');
  form.type('Name', 'Another');
  await wait(1000);
  screen.unmount();

  await openEditor({ device, repository, id: 'own' });
  expect(form.control('Time offset')).toHaveDisplayValue('2:');
  await pressAndWait('Discard changes');
  await pressAndWait('Discard');
  expect(form.control('Time offset')).toHaveDisplayValue('0:00');
});

test('leaving a changed form asks first', async () => {
  await openEditor();
  form.type('Name', 'Air drill');
  await pressAndWait('Back');
  await pressAndWait('Keep editing');
  expect(form.control('Name')).toHaveDisplayValue('Air drill');
  await pressAndWait('Back');
  await pressAndWait('Discard');
  expect(screen).toHavePathname('/');
});

test('the live pump fills the starting state', async () => {
  const app = await openEditor();
  const live = ownCopyOf('wrong-weight');
  await act(async () => app.runtime.session.runScenario(live));
  form.type('Name', 'From the pump');
  form.press('Use the pump as it is now');
  await pressAndWait('Save');
  expect((await app.savedScenario()).initialState).toMatchObject({
    patient: { weightKg: 70 },
    modules: [{ programmed: { drugId: 'ICU:dobutamine', weightKg: 154, doseValue: 5 } }],
  });
});

test('an edit of the library reaches a scenario only when its author asks', async () => {
  const { runtime, device, repository } = await openEditor({ scenario: ownCopyOf('door-open') });
  screen.unmount();
  await runtime.storage.commit({ drugs: [{ ...libraryDrug('MS:heparin'), softMax: 1800 }] });
  const app = await openEditor({ device, repository, id: 'own-door-open' });
  form.press('Use the library’s version');
  await pressAndWait('Save');
  expect((await app.savedScenario()).drugs).toMatchObject([{ softMax: 1800 }]);
});

test('a scenario that is gone says so', async () => {
  await openEditor({ id: 'gone' });
  expect(form.text(/no longer saved/)).toBeOnTheScreen();
});
