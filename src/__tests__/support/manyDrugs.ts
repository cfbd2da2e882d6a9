import { builtInDrugs } from '@/services/clinical/builtInLibrary';
import type { Drug } from '@/services/clinical/drugSchema';

/** A large library: numbered copies of the built-in entries. */
export function manyDrugs(count: number): Drug[] {
  const builtIn = builtInDrugs();
  const copies = Array.from({ length: Math.ceil(count / builtIn.length) }, (_, copy) =>
    builtIn.map((drug) => ({
      ...drug,
      id: `${drug.id}:${copy}`,
      name: { en: `${drug.name.en} ${copy}`, es: `${drug.name.es} ${copy}` },
      builtIn: false,
    })),
  );
  return copies.flat().slice(0, count);
}
