import type { Frame, Pin, Shape } from './chart';
import { MARK_KINDS, type Mark, type MarkKind } from './marks';

/** A touch target. */
export const PIN_SPACING = 44;
const SIGN_SPACING = 11;
const SIGNS_PER_PIN = PIN_SPACING / SIGN_SPACING;
const SIGN_Y = 44;
const BRACKET_Y = 54;

/** Each has its own outline, so that none needs colour. A path starts from the sign's centre. */
const SIGNS: Record<MarkKind, Shape> = {
  alarm: { d: 'm0 -5l5 10h-10z', fill: 'alarm' },
  silence: { d: 'm-4 -4l8 8m0 -8l-8 8', stroke: 'ink', strokeWidth: 2 },
  limit: { d: 'm0 -5.5l5 5.5l-5 5.5l-5 -5.5z', fill: 'ink' },
  order: { d: 'm-3.5 -3.5h7v7h-7z', stroke: 'ink', strokeWidth: 1.5 },
  moment: { d: 'm-3.5 5v-10l8 3l-8 3', fill: 'delivered', stroke: 'delivered', strokeWidth: 1.5 },
  action: { d: 'm-3 0a3 3 0 1 0 6 0a3 3 0 1 0 -6 0', fill: 'quiet' },
};

export function signOf(kind: MarkKind, x: number, y: number): Shape {
  return { ...SIGNS[kind], d: `M${x} ${y}${SIGNS[kind].d}` };
}

export function kindsAmong(marks: readonly Mark[]): MarkKind[] {
  return MARK_KINDS.filter((kind) => marks.some((mark) => mark.kind === kind));
}

export function pinsOf(marks: readonly Mark[], frame: Frame): Pin[] {
  const pins: Pin[] = [];
  for (const mark of marks) {
    const x = frame.x(mark.event.pumpMs);
    const last = pins.at(-1);
    if (last && x - last.x < PIN_SPACING) last.marks.push(mark);
    else pins.push({ number: pins.length + 1, x, y: PIN_SPACING / 2, marks: [mark] });
  }
  return pins;
}

/** A pin's signs, and a line down to the exact moment of each of its marks. */
export function pinShapes({ x, marks }: Pin, frame: Frame): Shape[] {
  const kinds = kindsAmong(marks).slice(0, SIGNS_PER_PIN);
  const firstX = x - ((kinds.length - 1) * SIGN_SPACING) / 2;
  const places = new Set(marks.map(({ event }) => Math.round(frame.x(event.pumpMs))));
  const leaders = [...places].map(
    (place) => `M${x} ${BRACKET_Y}L${place} ${frame.top}V${frame.bottom}`,
  );
  return [
    { d: leaders.join(''), stroke: 'quiet', strokeWidth: 0.75, dash: '1 3' },
    ...kinds.map((kind, index) => signOf(kind, firstX + index * SIGN_SPACING, SIGN_Y)),
  ];
}
