/** Numbers within a name compare by value, so 4 mg comes before 16 mg. */
export const alphabetically = new Intl.Collator(undefined, { numeric: true }).compare;
