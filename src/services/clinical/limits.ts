import { compare, type Exact } from '@/utils/ratio';

/** In ascending order. */
export const LIMIT_NAMES = ['hardMin', 'softMin', 'softMax', 'hardMax'] as const;
export type LimitName = (typeof LIMIT_NAMES)[number];

/** Null means no limit. */
export type Limits = Record<LimitName, number | null>;

export const NO_LIMITS: Limits = { hardMin: null, softMin: null, softMax: null, hardMax: null };

export interface LimitCrossed {
  side: 'above' | 'below';
  limit: number;
}

/** The limit that a value is beyond, if any. A value equal to a limit is inside it. */
export function limitCrossed(
  value: Exact,
  limits: Limits,
  kind: 'hard' | 'soft',
): LimitCrossed | null {
  const min = limits[`${kind}Min`];
  const max = limits[`${kind}Max`];
  if (max !== null && compare(value, max) > 0) return { side: 'above', limit: max };
  if (min !== null && compare(value, min) < 0) return { side: 'below', limit: min };
  return null;
}

/** The limits that are lower than one that should come before them. */
export function limitsOutOfOrder(limits: Limits): LimitName[] {
  let highest = 0;
  return LIMIT_NAMES.filter((name) => {
    const limit = limits[name];
    if (limit === null) return false;
    highest = Math.max(highest, limit);
    return limit < highest;
  });
}
