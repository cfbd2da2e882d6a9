import { within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { launch } from '@/__tests__/support/app';
import { OptionSheet } from '@/components/form/OptionSheet';
import { EditorScreen } from '@/screens/editor/EditorScreen';
import { InstructorLayout } from '@/screens/lock/InstructorLayout';
import { RootLayout } from '@/screens/root/RootLayout';
import { createSavedScenarios } from '@/services/runtime/data/savedScenarios';
import { RuntimeProvider } from '@/services/runtime/RuntimeProvider';

const ROUTES = {
  _layout: RootLayout,
  index: () => null,
  '(instructor)/_layout': InstructorLayout,
  '(instructor)/editor': EditorScreen,
};

/** Opens the editor on a scenario that is saved first, or with none on a new one. */
export async function openEditor({ scenario, id = scenario?.id, ...device } = {}) {
  // An earlier render has left fake timers on.
  jest.useRealTimers();
  const app = await launch(device);
  const { runtime } = app;
  const saved = createSavedScenarios(runtime.storage);
  await runtime.settings.save({ disclaimerAccepted: true });
  if (scenario) await saved.save(scenario);
  runtime.lock.setState({ phase: 'unlocked' });
  const wrapper = ({ children }) => <RuntimeProvider runtime={runtime}>{children}</RuntimeProvider>;
  renderRouter(ROUTES, { wrapper });
  await act(async () => {});
  await act(async () => router.push({ pathname: '/editor', params: id ? { id } : {} }));
  return {
    ...app,
    wait: (ms) => act(async () => app.device.clock.advance(ms)),
    async savedScenario() {
      const [summary] = (await saved.list()).items;
      return summary && (await saved.get(summary.id)).value;
    },
  };
}

function beside(element, text) {
  return within(element).queryByText(text) ?? beside(element.parent, text);
}

/** The controls of one part of the form, by their labels. */
function partOf(queries) {
  const control = (label) => queries().getByLabelText(label);
  const part = {
    control,
    group(name) {
      const inside = within(control(name));
      return partOf(() => inside);
    },
    /** Presses a button, and gives the group that it adds. */
    add(button, name) {
      part.press(button);
      return part.group(name);
    },
    text: (text) => queries().queryByText(text),
    press: (text) => fireEvent.press(queries().queryByText(text) ?? control(text)),
    type: (label, value) => fireEvent.changeText(control(label), String(value)),
    /** Types each value that there is into the field with that label. */
    fill(values) {
      const given = Object.entries(values).filter(([, value]) => (value ?? null) !== null);
      given.forEach(([label, value]) => part.type(label, value));
    },
    /** Types a text in both languages. */
    write(label, { en, es }) {
      if (!en) return;
      part.type(label, en);
      const spanish = `${label} in Spanish`;
      if (!queries().queryByLabelText(spanish)) fireEvent.press(beside(control(label), '+ ES'));
      part.type(spanish, es);
    },
    tick(name, checked) {
      const box = queries().getByRole('checkbox', { name });
      if (box.props.accessibilityState.checked !== checked) fireEvent.press(box);
    },
    /** Presses a row of the list that is open, searching for it if the list is long. */
    choose(option) {
      const search = queries().queryByLabelText('Search');
      if (search) fireEvent.changeText(search, option);
      const list = queries().UNSAFE_getByType(OptionSheet);
      fireEvent.press(within(list).getByText(option));
    },
    pick(label, option) {
      if (queries().queryByLabelText(`${label}: ${option}`)) return;
      fireEvent.press(control(new RegExp(`^${label}: `)));
      part.choose(option);
    },
  };
  return part;
}

export const form = partOf(() => screen);

/** For a press that starts a write or asks a question. */
export const pressAndWait = (text) => act(async () => void form.press(text));
