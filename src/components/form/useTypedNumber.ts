import { useState } from 'react';

import type { TextFieldProps } from './TextField';

export interface TypedNumberProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  value: number | null;
  /** Null for an empty field. NaN for text that cannot be read, which no number schema accepts. */
  onChange: (value: number | null) => void;
}

interface Notation {
  read: (text: string) => number | null;
  write: (value: number) => string;
  /** The error for text that cannot be read. */
  unreadable: string;
}

type TypedText = Pick<TextFieldProps, 'value' | 'onChange' | 'onBlur' | 'error'>;

/** Keeps the text as it is typed (`0.`, `1:`) while the form holds the number that it stands for. */
export function useTypedNumber(field: TypedNumberProps, notation: Notation): TypedText {
  const { value } = field;
  const [draft, setDraft] = useState<string | null>(null);
  const [typing, setTyping] = useState(false);
  const [lastValue, setLastValue] = useState(value);
  const draftIsValue = draft !== null && Object.is(notation.read(draft), value);

  if (!Object.is(value, lastValue)) {
    setLastValue(value);
    if (!draftIsValue) setDraft(null);
  }

  const unreadable = draft !== null && Number.isNaN(notation.read(draft));
  return {
    value: draft ?? (value === null || Number.isNaN(value) ? '' : notation.write(value)),
    error: unreadable && (!typing || field.error) ? notation.unreadable : field.error,
    onChange: (text) => {
      setDraft(text);
      setTyping(true);
      field.onChange(notation.read(text));
    },
    onBlur: (event) => {
      setTyping(false);
      // Writing the number back shows how it was understood: `.5` becomes 0.5, and `90` 1:30.
      if (!unreadable) setDraft(null);
      field.onBlur?.(event);
    },
  };
}
