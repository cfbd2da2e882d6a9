import { createStandInDevice } from '@dev/standIns/device';
import { act, screen } from 'expo-router/testing-library';

import { launch } from '@/__tests__/support/app';
import { playing, running } from '@/__tests__/support/bedside';
import { press } from '@/__tests__/support/controls';
import { builtInScenario } from '@/__tests__/support/plays';
import { storedSession } from '@/__tests__/support/records';
import { renderRoutes } from '@/__tests__/support/renderApp';
import { PumpScreen } from '@/screens/pump/PumpScreen';
import { useLock } from '@/services/runtime/useLock';

async function afterCrash() {
  const { state, events } = running({ rate: 125 });
  const { repository } = await launch();
  const checkpoint = { sessionId: 'cut', savedAt: 0, state };
  await repository.commit([storedSession('cut', events), { checkpoint }]);
  return launch({ repository });
}

test('the disclaimer names both ways in, and accepting it is stored', async () => {
  const app = await launch();
  await renderRoutes(app);
  await act(() => app.runtime.settings.save({ disclaimerAccepted: false }));
  expect(screen.getByText(/three fingers.*“Training only” label/)).toBeOnTheScreen();
  await press('I understand');
  expect(screen.queryByTestId('disclaimer-accept')).toBeNull();
  expect((await launch(app)).runtime.settings.store.getState().disclaimerAccepted).toBe(true);
});

test.each([
  ['Resume', 125],
  ['Start afresh', undefined],
])('"%s" answers the resume offer', async (answer, rateMlH) => {
  const app = await afterCrash();
  await renderRoutes(app);
  expect(screen.queryByText(/could not be resumed/)).toBeNull();
  await press(answer);
  const { infusion } = app.runtime.session.store.getState().state.pump.modules.A;
  expect(infusion?.primary.program.rateMlH).toBe(rateMlH);
  expect(screen.queryByTestId('resume-session')).toBeNull();
});

test.each([
  ['en', 'The last session could not be resumed. Its log is in History.'],
  ['es', 'No se pudo retomar la última sesión. Su registro está en el Historial.'],
])('an unreadable checkpoint is reported in %s, and kept', async (language, words) => {
  const scenario = builtInScenario('air-in-line');
  const { state, events } = playing(scenario);
  const { repository } = await launch();
  const checkpoint = { sessionId: 'cut', savedAt: 0, state: { ...state, pump: null } };
  await repository.commit([storedSession('cut', events), { checkpoint, settings: { language } }]);
  const stored = await repository.getCheckpoint();

  const app = await launch({ repository });
  await renderRoutes(app);
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.queryByTestId('resume-session')).toBeNull();
  expect(screen.queryByText(scenario.name[language], { exact: false })).toBeNull();

  await act(() => app.runtime.storage.writer.flush());
  expect(await repository.getCheckpoint()).toEqual(stored);
  expect(await repository.listEvents({ sessionId: 'cut' })).toHaveLength(events.length);
});

test('a window with no storage says why, and lets the pump be used', async () => {
  const device = createStandInDevice();
  device.storageConditions.access = 'unavailable';
  await renderRoutes(await launch({ device }));
  expect(screen.getByText(/private window/)).toBeOnTheScreen();
  await press('Continue without saving');
  expect(screen.queryByText(/private window/)).toBeNull();
});

test("an error on the pump's own route has a way back, and the pump has run on", async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation();
  const app = await afterCrash();
  app.runtime.session.resume();
  function WithBrokenPanel() {
    if (useLock(({ phase }) => phase) === 'unlocked') throw new Error('A broken panel');
    return <PumpScreen />;
  }
  await renderRoutes(app, '/', { index: WithBrokenPanel });
  await act(async () => app.runtime.lock.setState({ phase: 'unlocked' }));
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();
  app.device.clock.advance(1000);
  await press('Back to pump');

  expect(screen.getByTestId('display')).toBeOnTheScreen();
  expect(app.runtime.lock.getState().phase).toBe('locked');
  expect(app.runtime.session.store.getState().state.pump.clock.pumpMs).toBe(1000);
  logged.mockRestore();
});
