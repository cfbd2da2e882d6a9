import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, tap } from '../../support/controls';
import { builtInScenario } from '../../support/plays';
import { openPanel, renderApp } from '../../support/renderApp';

const nightShift = {
  ...builtInScenario('door-open'),
  id: 'night-shift',
  builtIn: false,
  name: { en: 'Night shift', es: '' },
};

async function openList(...scenarios) {
  const bedside = await renderApp({ records: { scenarios } });
  await openPanel(bedside);
  await tap('open-scenarios');
  return bedside;
}

const pressLabelled = (label) => tap(screen.getByLabelText(label));

test('a built-in scenario is read-only, and runs in one tap on the locked pump', async () => {
  const bedside = await openList();
  expect(screen.getByText('No saved scenarios — create one.')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Edit|Delete):/)).toBeNull();

  await tap('run-scenario-2');
  expect(bedside.state.run.scenario.id).toBe('pressor-occlusion');
  expect(bedside.runtime.lock.getState().phase).toBe('locked');
  expect(screen.getByTestId('key-start')).toBeOnTheScreen();
});

test('a saved scenario follows the built-in ones, and is found by its name', async () => {
  await openList(nightShift);
  expect(screen.getByTestId('run-scenario-15')).toHaveAccessibleName('Run: Night shift');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Search scenarios'), 'NIGHT'));
  expect(screen.getAllByLabelText(/^Run:/)).toHaveLength(1);
});

test('deleting asks first, and a failed write keeps the scenario', async () => {
  const { repository } = await openList(nightShift);
  await pressLabelled('Delete: Night shift');
  await pressButton('Cancel');

  repository.failWrites();
  await pressLabelled('Delete: Night shift');
  await pressButton('Delete');
  expect(screen.getByText('Could not delete — try again')).toBeOnTheScreen();

  await pressLabelled('Delete: Night shift');
  await pressButton('Delete');
  expect(await repository.listScenarios({})).toEqual([]);
});

test('a duplicate opens in the editor once it is saved', async () => {
  const { repository } = await openList();
  repository.failWrites();
  await pressLabelled('Duplicate: Air in line');
  expect(screen.getByText('Could not save — try again')).toBeOnTheScreen();

  await pressLabelled('Duplicate: Air in line');
  expect(await screen.findByDisplayValue('Air in line (copy)')).toBeOnTheScreen();
});

test('a record that cannot be read is reported and kept, and the others load', async () => {
  const unlisted = { ...nightShift, id: 'unlisted', level: 'expert' };
  const unrunnable = { ...nightShift, steps: 'lost' };
  const bedside = await openList(unlisted, unrunnable);
  expect(screen.getByText(/1 saved scenario cannot be read/)).toBeOnTheScreen();

  await tap('run-scenario-15');
  expect(screen.getByText(/This scenario cannot be read/)).toBeOnTheScreen();
  expect(bedside.state.run).toBeNull();
  expect(await bedside.repository.listScenarios({})).toHaveLength(2);
});
