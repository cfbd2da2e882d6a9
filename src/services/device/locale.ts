import { getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/services/ports';

export function readLocale(): DeviceLocale {
  const [preferred] = getLocales();
  return {
    language: preferred.languageCode ?? 'en',
    region: preferred.regionCode,
    decimalMark: preferred.decimalSeparator === ',' ? ',' : '.',
  };
}
