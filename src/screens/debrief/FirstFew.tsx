import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useTranslator } from '@/services/i18n/hooks';
import { debriefMessages } from '@/services/i18n/messages/debrief';

const AT_FIRST = 10;
const AT_A_TIME = 50;

interface FirstFewProps<Item> {
  items: Item[];
  children: (shown: Item[]) => ReactNode;
}

/** Keeps a long session's lists from burying the rest of the page. */
export function FirstFew<Item>({ items, children }: FirstFewProps<Item>): ReactElement {
  const t = useTranslator(debriefMessages);
  const [limit, setLimit] = useState(AT_FIRST);
  return (
    <>
      {children(items.slice(0, limit))}
      {items.length > limit && (
        <Button
          variant="quiet"
          label={t('showMore', { left: items.length - limit })}
          onPress={() => setLimit(limit + AT_A_TIME)}
        />
      )}
    </>
  );
}
