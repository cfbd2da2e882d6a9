import type { Pace } from '../pace';
import { utf8Text } from '../utf8Text';

const LINE_FEED = 0x0a;
const PAGE_BYTES = 200_000;
const LONGEST_FIRST_LINE = 500;

export interface Line {
  text: string;
  number: number;
  isLast: boolean;
}

/** For telling formats apart, so what is not ASCII does not matter. */
export function firstLine(bytes: Uint8Array): string {
  const opening = new TextDecoder().decode(bytes.subarray(0, LONGEST_FIRST_LINE));
  return opening.trimStart().split('\n', 1)[0] ?? '';
}

/** The lines that are not blank, a few hundred at a time. */
export async function* linePages(bytes: Uint8Array, pace: Pace): AsyncGenerator<Line[]> {
  let linesBefore = 0;
  for (let start = 0; start < bytes.length;) {
    await pace(start / bytes.length);
    const lineEnd = bytes.indexOf(LINE_FEED, start + PAGE_BYTES);
    const end = lineEnd < 0 ? bytes.length : lineEnd;
    const texts = utf8Text(bytes.subarray(start, end)).split('\n');
    const page = texts.map((text, index) => ({
      text,
      number: linesBefore + index + 1,
      isLast: lineEnd < 0 && index === texts.length - 1,
    }));
    yield page.filter(({ text }) => text.trim() !== '');
    linesBefore += texts.length;
    start = end + 1;
  }
}
