import { readdirSync } from 'node:fs';
import { Text } from 'react-native';

import { act, fireEvent, screen } from 'expo-router/testing-library';

import { showNotice } from '@/components/overlay/notices';

import { launch } from '../../support/app';
import { press, pressDigits } from '../../support/controls';
import { openInstructorScreen, renderRoutes } from '../../support/renderApp';

const routesIn = (folder) =>
  readdirSync(folder)
    .filter((file) => /^[a-z].*\.tsx$/.test(file))
    .map((file) => file.replace('.tsx', ''));

async function askingForPin() {
  const app = await launch();
  await app.runtime.lock.getState().setPin('1234');
  await renderRoutes(app);
  await act(async () => app.runtime.lock.getState().request());
  return app;
}

test('the pump is the only route outside the guard', () => {
  expect(routesIn('app')).toEqual(['index']);
});

test.each(routesIn('app/(instructor)'))('a link to /%s ends at the pump', async (route) => {
  await renderRoutes(await launch(), `/${route}`);
  expect(screen).toHavePathname('/');
  expect(screen.queryByTestId('back-to-pump')).toBeNull();
});

test('a wrong PIN says so, and the right one opens the panel', async () => {
  await askingForPin();
  await pressDigits('9999');
  expect(screen.getByText('Wrong PIN. Try again.')).toBeOnTheScreen();
  await pressDigits('129');
  await press('Delete the last digit');
  await pressDigits('34');
  expect(screen.getByTestId('instructor-panel')).toBeOnTheScreen();
});

test('"Forgot PIN" counts down an hour, and the panel then says what happened', async () => {
  const { device } = await askingForPin();
  await press('Forgot PIN');
  await press('Start the hour');
  await act(async () => device.clock.advance(3_540_000));
  expect(screen.getByText(/will be cleared in 1:00\./)).toBeOnTheScreen();
  await act(async () => device.clock.advance(60_000));
  expect(screen.getByTestId('instructor-panel')).toHaveTextContent(/cleared the PIN/);
  await press('Dismiss');
  expect(screen.queryByText(/cleared the PIN/)).toBeNull();
});

test("the instructor's notice does not stay for the learner", async () => {
  await openInstructorScreen(await launch(), '/settings');
  act(() => showNotice('Deleted “Wrong weight entered”'));
  await press('Back');
  expect(screen.getByText(/Wrong weight entered/)).toBeOnTheScreen();
  await act(async () => void fireEvent.press(screen.getByTestId('instructor-close')));
  expect(screen.queryByText(/Wrong weight entered/)).toBeNull();
});

test('a screen that throws has a way back to the locked pump', async () => {
  const reported = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Broken = () => {
    throw new Error('Broken screen');
  };
  const { runtime } = await openInstructorScreen(await launch(), '/broken', {
    '(instructor)/broken': Broken,
  });
  expect(screen.getByText('This screen ran into a problem')).toBeOnTheScreen();
  await press('Back to pump');
  expect(screen).toHavePathname('/');
  expect(runtime.lock.getState().phase).toBe('locked');
  reported.mockRestore();
});

test('Try again opens the screen that threw, and no other', async () => {
  const reported = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isBroken = true;
  const Mendable = () => {
    if (isBroken) throw new Error('Broken screen');
    return <Text>Mended</Text>;
  };
  await openInstructorScreen(await launch(), '/mendable', { '(instructor)/mendable': Mendable });
  isBroken = false;
  await press('Try again');
  expect(screen.getByText('Mended')).toBeOnTheScreen();
  expect(screen).toHavePathname('/mendable');
  reported.mockRestore();
});
