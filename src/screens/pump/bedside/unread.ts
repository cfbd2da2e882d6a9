import { isOnCard } from '@/services/pump/orders';
import type { Bedside } from '@/services/pump/pumpState';

type Notes = Pick<Bedside, 'orders' | 'cues'>;

/** The orders and cues that have come onto the card since the learner had seen this many. */
export function unreadOf({ orders, cues }: Notes, seen: Bedside['seen']): Notes {
  return { orders: orders.slice(seen.orders).filter(isOnCard), cues: cues.slice(seen.cues) };
}
