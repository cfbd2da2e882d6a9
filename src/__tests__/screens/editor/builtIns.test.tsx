import { screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';

import { ownCopyOf } from '@/__tests__/support/ownScenarios';
import { builtInScenarios } from '@/services/scenario/builtInScenarios';

import { form, openEditor, pressAndWait } from './editorDriver';
import { enterScenario } from './enterScenario';

const CLOSED_PARTS = [
  'Patient and handover',
  'Orders',
  'Spares',
  'Power and line',
  'Checks',
  'Questions and key point',
];

/** All but what an author does not choose: ids, the time of the save and the order of the copies. */
function contentOf({ builtIn: _builtIn, updatedAt: _updatedAt, drugs, ...scenario }) {
  const json = JSON.stringify(scenario, (key, value) => {
    if (key === 'stepId') return scenario.steps.findIndex(({ id }) => id === value);
    return key === 'id' ? undefined : value;
  });
  return { ...JSON.parse(json), drugs: Object.fromEntries(drugs.map((drug) => [drug.id, drug])) };
}

// Entering a scenario takes hundreds of presses, so the two platforms share the built-ins out.
const share = builtInScenarios().filter(
  (_, index) => index % 2 === (Platform.OS === 'ios' ? 0 : 1),
);

describe.each(share)('$id', (builtIn) => {
  test('can be made from a new scenario, in both languages', async () => {
    const app = await openEditor();
    enterScenario(builtIn);
    await pressAndWait('Save');
    expect(screen.queryByText(/^Not saved/)).toBeNull();
    expect(contentOf(await app.savedScenario())).toEqual(contentOf(builtIn));
  });

  test('loses nothing when a duplicate is opened in full and saved', async () => {
    const scenario = ownCopyOf(builtIn.id);
    const app = await openEditor({ scenario });
    CLOSED_PARTS.forEach((title) => form.press(title));
    scenario.steps.forEach((_step, index) => form.press(`Details of step ${index + 1}`));
    await pressAndWait('Save');
    expect(await app.savedScenario()).toEqual({
      ...scenario,
      updatedAt: app.device.clock.wallMs(),
    });
  });
});
