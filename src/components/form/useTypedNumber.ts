import { useState } from 'react';

import type { TextFieldProps } from './TextField';

export interface TypedNumberProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  /** A string is text that `onUnreadable` gave. */
  value: number | string | null;
  /** Null for an empty field. NaN for text that cannot be read, which no number schema accepts. */
  onChange: (value: number | null) => void;
  /** Called in place of `onChange(NaN)`, for a draft that keeps half-typed text. */
  onUnreadable?: (text: string) => void;
}

interface Notation {
  read: (text: string) => number | null;
  write: (value: number) => string;
  /** The error for text that cannot be read. */
  unreadable: string;
}

type TypedText = Pick<TextFieldProps, 'value' | 'onChange' | 'onBlur' | 'error'>;

function textOf(value: TypedNumberProps['value'], notation: Notation): string {
  if (typeof value === 'string') return value;
  return value === null || Number.isNaN(value) ? '' : notation.write(value);
}

/** Keeps the text as it is typed (`0.`, `1:`) while the form holds the number that it stands for. */
export function useTypedNumber(field: TypedNumberProps, notation: Notation): TypedText {
  const { value } = field;
  const [draft, setDraft] = useState<string | null>(null);
  const [typing, setTyping] = useState(false);
  const [lastValue, setLastValue] = useState(value);
  const draftIsValue =
    draft !== null && (draft === value || Object.is(notation.read(draft), value));

  if (!Object.is(value, lastValue)) {
    setLastValue(value);
    if (!draftIsValue) setDraft(null);
  }

  const shown = draft ?? textOf(value, notation);
  const unreadable = Number.isNaN(notation.read(shown));
  // A caller that sets `invalid` shows the reason itself.
  const explains = unreadable && field.invalid === undefined && (!typing || Boolean(field.error));
  return {
    value: shown,
    error: explains ? notation.unreadable : field.error,
    onChange: (text) => {
      setDraft(text);
      setTyping(true);
      const read = notation.read(text);
      if (Number.isNaN(read) && field.onUnreadable) field.onUnreadable(text);
      else field.onChange(read);
    },
    onBlur: (event) => {
      setTyping(false);
      // Writing the number back shows how it was understood: `.5` becomes 0.5, and `90` 1:30.
      if (!unreadable) setDraft(null);
      field.onBlur?.(event);
    },
  };
}
