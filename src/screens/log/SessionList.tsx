import { useCallback, type ReactElement } from 'react';
import { FlatList } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useTranslator } from '@/services/i18n/hooks';
import { logMessages } from '@/services/i18n/messages/log';
import type { Session } from '@/services/records/sessionSchema';
import { useLive } from '@/services/runtime/hooks';
import { useHistory } from '@/services/runtime/useHistory';
import { useStoredList } from '@/services/runtime/useStored';

import { SessionRow } from './SessionRow';

interface SessionListProps {
  chosenId: string;
  onChoose: (sessionId: string) => void;
}

/** The current session, then the earlier ones, newest first. */
export function SessionList({ chosenId, onChoose }: SessionListProps): ReactElement {
  const t = useTranslator(logMessages);
  const history = useHistory();
  const liveId = useLive((live) => live.sessionId);
  const load = useCallback((limit: number) => history.listSessions({ limit }), [history]);
  const { items, unreadable, loadMore } = useStoredList('history', load);

  const row = (id: string, session: Session | null): ReactElement => (
    <SessionRow
      session={session}
      isLive={id === liveId}
      selected={id === chosenId}
      onPress={() => onChoose(id)}
    />
  );

  return (
    <FlatList
      role="navigation"
      aria-label={t('sessions')}
      data={items.filter(({ id }) => id !== liveId)}
      ListHeaderComponent={row(liveId, items.find(({ id }) => id === liveId) ?? null)}
      renderItem={({ item }) => row(item.id, item)}
      onEndReached={loadMore}
      ListFooterComponent={
        unreadable.length > 0 ? (
          <Banner tone="caution" message={t('unreadableSessions', { count: unreadable.length })} />
        ) : null
      }
    />
  );
}
