import { z } from 'zod';

import { launch } from '@/__tests__/support/app';
import { createSavedScenarios, draftKey } from '@/services/runtime/data/savedScenarios';

test('deleting a scenario removes its draft, and no other', async () => {
  const { storage, documents } = (await launch()).runtime;
  const keys = ['deleted', 'kept', undefined].map(draftKey);
  for (const key of keys) await documents.save(key, 'draft');

  await createSavedScenarios(storage).remove('deleted');
  const drafts = await Promise.all(keys.map((key) => documents.read(key, z.string())));
  expect(drafts.map(({ status }) => status)).toEqual(['missing', 'found', 'found']);
});
