/** A number in a form: null while its field is empty, and the text itself while it is unreadable. */
export type TypedNumber = number | string | null;

/** A record as a form holds it. Once each number is readable, it is the record itself. */
export type Unfinished<Value> = Value extends number
  ? number extends Value
    ? TypedNumber
    : Value
  : Value extends object
    ? { [Key in keyof Value]: Unfinished<Value[Key]> }
    : Value;
