/** Chosen by the `count` parameter. */
export interface Plural {
  one: string;
  other: string;
}

/** Keys are flat and may hold dots (`'alarm.air'`). A placeholder is written `%{name}`. */
export type Messages = Record<string, string | Plural>;

type SameKeys<M extends Messages> = { [Key in keyof M]: M[Key] extends string ? string : Plural };

interface Catalogue<M extends Messages = Messages> {
  en: M;
  es: SameKeys<M>;
}

export type MessageKey<C extends { en: Messages }> = keyof C['en'] & string;

/** English sets the keys and the placeholders. Spanish must have the same ones. */
export function defineMessages<const M extends Messages>(catalogue: {
  en: M;
  es: NoInfer<SameKeys<M>>;
}): Catalogue<M> {
  return catalogue;
}
