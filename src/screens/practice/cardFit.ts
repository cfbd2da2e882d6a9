import { lineHeightOf, SMALLEST_TEXT } from '@/components/pump/PumpText';
import { linesNeeded } from '@/components/pump/textFit';

export interface CardLine {
  text: string;
  look: 'order' | 'fact' | 'task' | 'note';
  /** The least needed line is the first to go where there is no room. */
  need: number;
  /** The line ends in the mark that says the card can be tapped. */
  hasHelpMark?: boolean;
}

type FittedLine = CardLine & { size: number; count: number; isCut?: true };

interface Room {
  width: number;
  height: number;
  gap: number;
  /** The size of the order's type where there is room for it. */
  largest: number;
}

const SCALE = { order: 1, fact: 0.82, task: 0.78, note: 0.58 };
/** Lines below this need go before the type gets any smaller. */
const NEEDED = 3;
const BREATHING_ROOM = 8;
export const HELP_MARK_WIDTH = 54;

function sized(lines: CardLine[], orderSize: number, { width }: Room): FittedLine[] {
  return lines.map((line) => {
    const size = Math.max(SMALLEST_TEXT, Math.round(orderSize * SCALE[line.look]));
    const wordsWidth = line.hasHelpMark ? width - HELP_MARK_WIDTH : width;
    return { ...line, size, count: linesNeeded(line.text, size, wordsWidth) };
  });
}

function fits(lines: FittedLine[], { height, gap }: Room, spare: number): boolean {
  const heights = lines.map(({ size, count }) => count * lineHeightOf(size) + gap);
  return heights.reduce((sum, each) => sum + each, -gap) <= height - spare;
}

/** The most lines, in the largest type, that fit. It is known before anything is drawn. */
export function fitCard(lines: CardLine[], room: Room): FittedLine[] {
  const least = Math.min(...lines.map(({ need }) => need));
  const smallest = least < NEEDED ? room.largest - 1 : SMALLEST_TEXT;
  for (let size = room.largest; size >= smallest; size -= 1) {
    const fitted = sized(lines, size, room);
    if (fits(fitted, room, least < NEEDED ? BREATHING_ROOM : 0)) return fitted;
  }
  const others = lines.filter(({ need }) => need > least);
  if (others.length > 0) return fitCard(others, room);
  const count = Math.floor(room.height / lineHeightOf(SMALLEST_TEXT));
  return lines.map((line) => ({ ...line, size: SMALLEST_TEXT, count, isCut: true }));
}
