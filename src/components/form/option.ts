export type OptionValue = string | number | boolean | null;

export interface Option<Value extends OptionValue> {
  value: Value;
  label: string;
  /** A second line in a select's list. It is searched too. */
  description?: string;
  testID?: string;
}
