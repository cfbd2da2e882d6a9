import { str as crc32 } from 'crc-32';

import { seededRandom } from '@/utils/seededRandom';
import { sumOf } from '@/utils/sumOf';

import type { Exercise } from './exercise';
import { drawExercise, sourcesFor, type OrderBook } from './orderBook';
import { SET_SKILLS, type SetSkill } from './skills';

export const SET_LENGTH = 10;
/** Three digits of skills, two of variant, four that tie those to the library, and a check digit. */
export const CODE_LENGTH = 10;
export const VARIANTS = 100;

/** Raise it with any change to what a seed draws, so that an older code is refused. */
const DRAWING_VERSION = 1;
const MOST_UNSAFE = 2;
const MOST_REDRAWS = 20;

const digits = (value: number, length: number): string => String(value).padStart(length, '0');

function seedOf(book: OrderBook, choice: string): number {
  return crc32(`${DRAWING_VERSION} ${book.fingerprint} ${choice}`) >>> 0;
}

const libraryDigits = (book: OrderBook, choice: string): string =>
  digits(seedOf(book, choice) % 10_000, 4);

/** As in a ten-digit ISBN: it shows any one wrong digit, and any two that have changed places. */
function checkDigit(body: string): number {
  return sumOf([...body], (digit, index) => Number(digit) * (index + 1)) % 11;
}

/** Each variant is another set of the same skills. */
export function makeCode(book: OrderBook, skills: readonly SetSkill[], variant: number): string {
  const mask = SET_SKILLS.reduce(
    (sum, each, bit) => sum + (skills.includes(each) ? 2 ** bit : 0),
    0,
  );
  const choice = digits(mask, 3) + digits(variant % VARIANTS, 2);
  const body = choice + libraryDigits(book, choice);
  const check = checkDigit(body);
  // The keypad has no key for a check digit of ten.
  return check < 10 ? `${body}${check}` : makeCode(book, skills, variant + 1);
}

export function variantOf(code: string): number {
  return Number(code.slice(3, 5));
}

function skillsOf(code: string): SetSkill[] {
  const mask = Number(code.slice(0, 3));
  return SET_SKILLS.filter((_, bit) => (mask >> bit) & 1);
}

export type CodeFault = 'tooShort' | 'mistyped' | 'otherLibrary';

export function codeFault(book: OrderBook, code: string): CodeFault | null {
  if (code.length < CODE_LENGTH) return 'tooShort';
  const skills = skillsOf(code);
  const isWhole = checkDigit(code.slice(0, -1)) === Number(code.slice(-1));
  if (!isWhole || skills.length === 0) return 'mistyped';
  const isOurs = code.slice(5, -1) === libraryDigits(book, code.slice(0, 5));
  const canDraw = skills.every((skill) => sourcesFor(book, skill).length > 0);
  return isOurs && canDraw ? null : 'otherLibrary';
}

/** `123 456 7890` */
export function spacedCode(code: string): string {
  return [code.slice(0, 3), code.slice(3, 6), code.slice(6)].join(' ').trim();
}

function addsVariety({ brief }: Exercise, drawn: readonly Exercise[]): boolean {
  const sameTwist = drawn.filter((each) => each.brief.twist === brief.twist);
  if (brief.twist === 'unsafe' && sameTwist.length >= MOST_UNSAFE) return false;
  if (brief.skill === 'alarms') return sameTwist.length === 0;
  return !sameTwist.some((each) => each.brief.entry === brief.entry);
}

/** The ten orders of a code that has no fault. The skills take turns, in a shuffled order. */
export function exercisesOf(book: OrderBook, code: string): Exercise[] {
  const random = seededRandom(seedOf(book, code.slice(0, 5)));
  const drawn: Exercise[] = [];
  let waiting: SetSkill[] = [];
  while (drawn.length < SET_LENGTH) {
    if (waiting.length === 0) waiting = skillsOf(code);
    const skill = random.pick(waiting);
    waiting = waiting.filter((each) => each !== skill);
    const draw = (): Exercise => drawExercise(random.pick(sourcesFor(book, skill)), random);
    let exercise = draw();
    for (let tries = 0; tries < MOST_REDRAWS && !addsVariety(exercise, drawn); tries += 1) {
      exercise = draw();
    }
    drawn.push(exercise);
  }
  return drawn;
}
