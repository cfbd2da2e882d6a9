import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useTranslator } from '@/services/i18n/hooks';
import { transferMessages } from '@/services/i18n/messages/transfer';

const FIRST_ROWS = 8;
const FURTHER_ROWS = 100;

/** The start of a list that may be very long, and a button that adds to it. */
export function useShowMore<Item>(items: readonly Item[]): [Item[], ReactElement | null] {
  const t = useTranslator(transferMessages);
  const [limit, setLimit] = useState(FIRST_ROWS);
  const count = items.length - limit;
  const showMore = (): void => setLimit(limit + FURTHER_ROWS);
  return [
    items.slice(0, limit),
    count > 0 ? (
      <Button variant="quiet" label={t('showMore', { count })} onPress={showMore} />
    ) : null,
  ];
}
