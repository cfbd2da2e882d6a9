import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses an element or a test id, and lets the reads and writes that follow finish. */
export async function tap(target) {
  const element = typeof target === 'string' ? screen.getByTestId(target) : target;
  await act(async () => void fireEvent.press(element));
}

/** Fails unless exactly one button has this name. */
export const pressButton = (name) => tap(screen.getByRole('button', { name }));

/** The last match is pressed, which is a dialog's where the screen behind has the same word. */
export const press = (name, role = 'button') => tap(screen.getAllByRole(role, { name }).at(-1));

export async function pressDigits(digits) {
  for (const digit of digits) await press(digit);
}

export async function type(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}
