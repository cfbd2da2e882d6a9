import type { Language } from '@/utils/bilingual';

const MONTHS: Record<Language, string[]> = {
  en: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
  es: ['ene', 'feb', 'mar', 'abr', 'may', 'jun', 'jul', 'ago', 'sep', 'oct', 'nov', 'dic'],
};

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

function splitSeconds(total: number): { h: number; min: number; s: number } {
  return { h: Math.floor(total / 3600), min: Math.floor(total / 60) % 60, s: total % 60 };
}

/** `45 s` or `1 min 30 s`, to the second. From an hour on `4 h 37 min`, to the minute. */
export function durationText(seconds: number): string {
  const step = seconds < 3600 ? 1 : 60;
  const parts = Object.entries(splitSeconds(Math.max(0, Math.round(seconds / step) * step)))
    .filter(([, amount]) => amount > 0)
    .map(([unit, amount]) => `${amount} ${unit}`);
  return parts.join(' ') || '0 s';
}

/** `6:42` or `1:06:42`. Like a stopwatch, it shows the seconds that are complete. */
export function clockText(seconds: number): string {
  const { h, min, s } = splitSeconds(Math.max(0, Math.floor(seconds)));
  return h > 0 ? `${h}:${twoDigits(min)}:${twoDigits(s)}` : `${min}:${twoDigits(s)}`;
}

/** `7 Jan 2027`. The month is a word, as regions disagree on what 7/1 means. */
export function dateText(wallTime: number, language: Language): string {
  const date = new Date(wallTime);
  return `${date.getDate()} ${MONTHS[language][date.getMonth()]} ${date.getFullYear()}`;
}

/** `14:05`, on the 24-hour clock that charts use. */
export function timeText(wallTime: number): string {
  const date = new Date(wallTime);
  return `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;
}

export function timeWithSecondsText(wallTime: number): string {
  return `${timeText(wallTime)}:${twoDigits(new Date(wallTime).getSeconds())}`;
}

/** `2027-01-07`, in local time. */
export function isoDateText(wallTime: number): string {
  const date = new Date(wallTime);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}
