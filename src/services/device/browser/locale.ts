import type { DeviceLocale } from '@/services/ports';

import { readLocale } from '../locale';

/**
 * Asking a browser for a decimal mark makes it load all its number formats, which takes a
 * fifteenth of the app's start. So the answer is kept for the next launch.
 */
export function readBrowserLocale(): DeviceLocale {
  try {
    const { language, region = null } = new Intl.Locale(navigator.language);
    const key = `infudojo.decimalMark.${navigator.language}`;
    if (!localStorage.getItem(key)) localStorage.setItem(key, readLocale().decimalMark);
    return { language, region, decimalMark: localStorage.getItem(key) === ',' ? ',' : '.' };
  } catch {
    // Storage is full or blocked.
    return readLocale();
  }
}
