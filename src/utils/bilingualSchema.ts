import { z } from 'zod';

import { hasText, type Bilingual } from './bilingual';

type BilingualSchema = z.ZodType<Bilingual, Bilingual>;

export function optionalText(maxLength: number): BilingualSchema {
  const text = z.string().trim().max(maxLength, 'tooLong');
  return z.object({ en: text, es: text });
}

export function requiredText(maxLength: number): BilingualSchema {
  return optionalText(maxLength).refine(hasText, 'required');
}
