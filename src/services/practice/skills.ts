/** The skills that Mixed and set work draw from. A code holds them by position: only append. */
export const SET_SKILLS = [
  'fluids',
  'dose',
  'weight',
  'titration',
  'syringe',
  'secondary',
  'bolus',
  'alarms',
  'findError',
] as const;
export const SKILLS = ['first', ...SET_SKILLS] as const;
export const SKILL_CHOICES = [...SKILLS, 'mixed'] as const;

export type SetSkill = (typeof SET_SKILLS)[number];
export type Skill = (typeof SKILLS)[number];
export type SkillChoice = (typeof SKILL_CHOICES)[number];

export const ALARM_TWISTS = ['air', 'door', 'clamp', 'blocked', 'kink', 'dry', 'battery'] as const;
export type AlarmTwist = (typeof ALARM_TWISTS)[number];

export const ERROR_TWISTS = [
  'plain',
  'wrongWeight',
  'wrongStrength',
  'wrongDrug',
  'wrongDose',
] as const;

/** What sets one order of a skill apart: its trap, its alarm or its planted error. */
export const TWISTS = [
  'pounds',
  'twoStrengths',
  'lookAlike',
  'otherUnit',
  'byStep',
  'unsafe',
  ...ALARM_TWISTS,
  ...ERROR_TWISTS,
] as const;
export type Twist = (typeof TWISTS)[number];

export interface OrderKind {
  skill: Skill;
  twist: Twist;
}

const TRAPS: Twist[] = ['twoStrengths', 'lookAlike', 'otherUnit', 'unsafe'];

/** A twist that is listed twice comes twice as often. */
export const TWISTS_OF: Record<Skill, readonly Twist[]> = {
  first: ['plain'],
  fluids: ['plain'],
  dose: ['plain', 'plain', 'plain', ...TRAPS],
  weight: ['plain', 'plain', 'pounds', 'pounds', ...TRAPS],
  titration: ['plain', 'plain', 'plain', 'byStep', 'byStep', 'unsafe'],
  syringe: ['plain', 'plain', 'pounds', ...TRAPS],
  secondary: ['plain', 'plain', 'plain', 'plain', 'plain', 'twoStrengths', 'unsafe'],
  bolus: ['plain', 'plain', 'plain', 'plain', 'otherUnit', 'unsafe'],
  alarms: ALARM_TWISTS,
  findError: ERROR_TWISTS,
};

/** In these skills the order is already running, and the learner's job is the pump. */
export function isTroubleshooting(skill: Skill): boolean {
  return skill === 'alarms' || skill === 'findError';
}

export function isSameKind(a: OrderKind, b: OrderKind): boolean {
  return a.skill === b.skill && a.twist === b.twist;
}
