import type { z } from 'zod';

import { parseRecord, type Found } from '@/services/records/parseRecords';

import type { SaveResult, Storage } from '../saving/storage';

/** Small JSON values by key, such as the editor's draft. Each has its owner's schema. */
export interface Documents {
  read<Value>(key: string, schema: z.ZodType<Value>): Promise<Found<Value>>;
  save(key: string, value: unknown): Promise<SaveResult>;
  remove(key: string): Promise<SaveResult>;
}

export function createDocuments({ repository, commit }: Storage): Documents {
  return {
    read: async (key, schema) => parseRecord(await (await repository).getDocument(key), schema),
    save: (key, value) => commit({ documents: { [key]: value } }),
    remove: (key) => commit({ deleteDocuments: [key] }),
  };
}
