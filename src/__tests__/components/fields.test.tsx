import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { BilingualField } from '@/components/form/BilingualField';
import { NumberField } from '@/components/form/NumberField';
import { Select } from '@/components/form/Select';
import { TimeOffsetField } from '@/components/form/TimeOffsetField';

/** Renders the field in a form, and gives a function that reads the form's value. */
function inForm(Field, initial, props = {}) {
  const onChange = jest.fn();
  function Form() {
    const [value, setValue] = useState(initial);
    return (
      <Field
        label="Field"
        value={value}
        onChange={onChange.mockImplementation(setValue)}
        {...props}
      />
    );
  }
  render(<Form />);
  return () => onChange.mock.lastCall[0];
}

const input = () => screen.getByLabelText('Field');

test('a number keeps its half-typed text, and is written back when the field is left', () => {
  const value = inForm(NumberField, null);
  for (const text of [',', ',0', ',05']) {
    fireEvent.changeText(input(), text);
    expect(input()).toHaveDisplayValue(text);
    expect(screen.queryByRole('alert')).toBeNull();
  }
  fireEvent(input(), 'blur');
  expect(input()).toHaveDisplayValue('0.05');
  expect(value()).toBe(0.05);
});

test('text that is no number never stands for the last number or for an empty field', () => {
  const value = inForm(NumberField, 5);
  fireEvent.changeText(input(), '5x');
  fireEvent(input(), 'blur');
  expect(value()).toBeNaN();
  expect(input()).toHaveDisplayValue('5x');
  expect(screen.getByRole('alert')).toHaveTextContent('Type a number, such as 7.5.');
});

test('1,000 is asked about', () => {
  const value = inForm(NumberField, null);
  fireEvent.changeText(input(), '1,000');
  expect(value()).toBeNaN();
  fireEvent.press(screen.getByRole('button', { name: '1000' }));
  expect(value()).toBe(1000);
});

test('a value set from outside replaces what was typed', () => {
  render(<NumberField label="Field" value={5} onChange={jest.fn()} />);
  fireEvent.changeText(input(), '5.');
  screen.rerender(<NumberField label="Field" value={80} onChange={jest.fn()} />);
  expect(input()).toHaveDisplayValue('80');
});

test('an offset of 90 reads 1:30', () => {
  const value = inForm(TimeOffsetField, 0);
  fireEvent.changeText(input(), '90');
  fireEvent(input(), 'blur');
  expect(input()).toHaveDisplayValue('1:30');
  expect(value()).toBe(90);
});

test('the other language is added on request', () => {
  const value = inForm(BilingualField, { en: 'Heparin', es: '' });
  fireEvent.press(screen.getByRole('button', { name: /add the Spanish text/ }));
  fireEvent.changeText(screen.getByLabelText('Field in Spanish'), 'Heparina');
  expect(value()).toEqual({ en: 'Heparin', es: 'Heparina' });
});

test('a long select draws few rows, and is searched without accents', () => {
  const options = Array.from({ length: 2000 }, (_, value) => ({
    value,
    label: `Fármaco ${value}`,
  }));
  const value = inForm(Select, null, { options });
  fireEvent.press(screen.getByRole('button', { name: 'Field: Choose…' }));
  expect(screen.getAllByRole('radio').length).toBeLessThan(50);
  fireEvent.changeText(screen.getByLabelText('Search'), '1999 farmaco');
  fireEvent.press(screen.getByRole('radio'));
  expect(value()).toBe(1999);
});
