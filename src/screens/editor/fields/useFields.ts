import { createContext, useContext } from 'react';
import type { NativeMethods } from 'react-native';

import { faultInWords } from '@/services/i18n/faultWords';
import { useLocale } from '@/services/i18n/hooks';
import { within, type Fault, type Path } from '@/services/scenario/validation/fault';

import { partOf, type Part } from './part';

export type FaultMarker = (field: NativeMethods | null) => void;

/** Is handed each field that shows a fault, so that a long form can bring the first into view. */
export const FaultMarkerContext = createContext<FaultMarker | undefined>(undefined);

interface ShownFault {
  error?: string;
  ref?: FaultMarker;
}

export interface BoundField<Value> extends ShownFault {
  value: Value;
  onChange: (value: Value) => void;
}

interface Fields<Whole> {
  field: <Key extends keyof Whole>(key: Key) => BoundField<Whole[Key]>;
  /** For a number or a time: text that cannot be read is kept in the form as it was typed. */
  typed: <Key extends keyof Whole>(
    key: Key,
  ) => BoundField<Whole[Key]> & { onUnreadable: (text: Whole[Key]) => void };
}

/** Gives the props with which a control shows the first fault at or under a path. */
export function useFaultAt(faults: readonly Fault[]): (...path: Path) => ShownFault {
  const locale = useLocale();
  const mark = useContext(FaultMarkerContext);
  return (...path) => {
    const [fault] = within(faults, path);
    return { error: fault && faultInWords(fault, locale), ref: fault && mark };
  };
}

/** Gives the props that tie a control to one key of a part. */
export function useFields<Whole>(whole: Part<Whole>): Fields<Whole> {
  const faultAt = useFaultAt(whole.faults);
  const field: Fields<Whole>['field'] = (key) => {
    const { value, onChange } = partOf(whole, key);
    return { value, onChange, ...faultAt(key) };
  };
  const typed: Fields<Whole>['typed'] = (key) => {
    const bound = field(key);
    return { ...bound, onUnreadable: bound.onChange };
  };
  return { field, typed };
}

/** Gives the props that tie a control to a whole part. */
export function useField<Value>({ value, onChange, faults }: Part<Value>): BoundField<Value> {
  return { value, onChange, ...useFaultAt(faults)() };
}
