import { within, type Fault } from '@/services/scenario/validation/fault';

/** A part of a form: its value, the way to change it, and what is wrong inside it. */
export interface Part<Value> {
  value: Value;
  onChange: (value: Value) => void;
  faults: readonly Fault[];
}

export function partOf<Whole, Key extends keyof Whole>(
  { value, onChange, faults }: Part<Whole>,
  key: Key,
): Part<Whole[Key]> {
  return {
    value: value[key],
    onChange: (changed) => onChange({ ...value, [key]: changed }),
    faults: within(faults, [key]),
  };
}

export interface ItemPart<Item> extends Part<Item> {
  onRemove: () => void;
}

export function itemsOf<Item>({ value, onChange, faults }: Part<Item[]>): ItemPart<Item>[] {
  return value.map((item, index) => ({
    value: item,
    onChange: (changed) => onChange(value.map((each, at) => (at === index ? changed : each))),
    onRemove: () => onChange(value.filter((_each, at) => at !== index)),
    faults: within(faults, [index]),
  }));
}
