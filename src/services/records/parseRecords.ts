import type { z } from 'zod';

import type { StoredRecord } from './repository';

export type Found<Value> =
  { status: 'found'; value: Value } | { status: 'missing' | 'unreadable'; value: null };

export interface Listing<Item> {
  items: Item[];
  /** They stay stored as they are. */
  unreadable: StoredRecord[];
  /** The page was full, so more may follow. */
  hasMore: boolean;
}

export function parseRecord<Value>(
  record: StoredRecord | null,
  schema: z.ZodType<Value>,
): Found<Value> {
  if (!record) return { status: 'missing', value: null };
  try {
    return { status: 'found', value: schema.parse(JSON.parse(record.json)) };
  } catch {
    return { status: 'unreadable', value: null };
  }
}

export function parseRecords<Item>(
  records: readonly StoredRecord[],
  schema: z.ZodType<Item>,
  limit = Infinity,
): Listing<Item> {
  const listing: Listing<Item> = { items: [], unreadable: [], hasMore: records.length >= limit };
  for (const record of records) {
    const found = parseRecord(record, schema);
    if (found.status === 'found') listing.items.push(found.value);
    else listing.unreadable.push(record);
  }
  return listing;
}

export async function* pagesOf<Item>(
  limit: number,
  load: (page: { offset: number; limit: number }) => Promise<Listing<Item>>,
): AsyncGenerator<Listing<Item>> {
  for (let offset = 0; ; offset += limit) {
    const page = await load({ offset, limit });
    yield page;
    if (!page.hasMore) return;
  }
}

export async function joinPages<Item>(pages: AsyncIterable<Listing<Item>>): Promise<Listing<Item>> {
  const whole: Listing<Item> = { items: [], unreadable: [], hasMore: false };
  for await (const { items, unreadable } of pages) {
    whole.items.push(...items);
    whole.unreadable.push(...unreadable);
  }
  return whole;
}
