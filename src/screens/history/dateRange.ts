/** `fromMs` is included and `toMs` is not. Either may be left open. */
export interface DateRange {
  fromMs?: number;
  toMs?: number;
}

/** Local midnight, so many days on. Days are counted on the calendar: one may have 23 or 25 hours. */
export function dayStart(wallTime: number, daysOn = 0): number {
  const date = new Date(wallTime);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + daysOn).getTime();
}

/** The whole of both days and all between, whichever of the two is earlier. */
export function daysBetween(oneDay: number, otherDay: number): DateRange {
  return {
    fromMs: dayStart(Math.min(oneDay, otherDay)),
    toMs: dayStart(Math.max(oneDay, otherDay), 1),
  };
}
