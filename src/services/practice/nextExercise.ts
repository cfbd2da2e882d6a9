import { str as crc32 } from 'crc-32';

import { seededRandom, type SeededRandom } from '@/utils/seededRandom';

import type { Exercise } from './exercise';
import { drawExercise, sourcesFor, type OrderBook, type Source } from './orderBook';
import { scoreIn, type Progress } from './progress';
import { isSameKind, isTroubleshooting, SET_SKILLS, type Skill, type SkillChoice } from './skills';

/** The traps begin once a skill has had this many right answers. */
const PLAIN_ORDERS = 2;

/** The skills behind a choice that this library can give orders for. */
export function skillsOnOffer(book: OrderBook, choice: SkillChoice): Skill[] {
  const skills = choice === 'mixed' ? SET_SKILLS : [choice];
  return skills.filter((skill) => sourcesFor(book, skill).length > 0);
}

function nextSource(
  book: OrderBook,
  progress: Progress,
  choice: SkillChoice,
  random: SeededRandom,
): Source | null {
  const skills = skillsOnOffer(book, choice);
  if (skills.length === 0) return null;
  const [due] = progress.missed
    .filter(({ skill, wait }) => wait === 0 && skills.includes(skill))
    .flatMap((kind) => book.sources.find((source) => isSameKind(source, kind)) ?? []);
  if (due) return due;
  const skill = random.pick(skills);
  const sources = sourcesFor(book, skill);
  const isBeginning =
    choice !== 'mixed' &&
    !isTroubleshooting(skill) &&
    scoreIn(progress, skill).right < PLAIN_ORDERS;
  const plain = isBeginning && sources.find(({ twist }) => twist === 'plain');
  return plain || random.pick(sources);
}

/** The same progress gives the same order. Null where the library has no suitable drug. */
export function nextExercise(
  book: OrderBook,
  progress: Progress,
  choice: SkillChoice,
): Exercise | null {
  const tried = skillsOnOffer(book, choice).map((skill) => scoreIn(progress, skill).tried);
  const random = seededRandom(crc32(`${progress.seed} ${choice} ${tried.join()}`));
  const source = nextSource(book, progress, choice, random);
  return source && drawExercise(source, random);
}
