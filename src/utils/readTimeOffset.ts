const TIME_OFFSET = /^\d{1,9}(:[0-5]\d){0,2}$/;

/** The seconds in `90`, `1:30` or `1:02:30`. Null for anything else, `1:5` and `1.30` included. */
export function readTimeOffset(typed: string): number | null {
  const text = typed.trim();
  if (!TIME_OFFSET.test(text)) return null;
  return text.split(':').reduce((seconds, part) => seconds * 60 + Number(part), 0);
}
