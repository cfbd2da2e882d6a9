export const US = { language: 'en', decimalMark: '.' };
export const SPAIN = { language: 'es', decimalMark: ',' };
export const MEXICO = { language: 'es', decimalMark: '.' };
