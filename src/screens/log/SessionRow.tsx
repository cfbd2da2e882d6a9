import type { ComponentProps, ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { ListRow } from '@/components/ui/ListRow';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { logMessages } from '@/services/i18n/messages/log';
import type { Session } from '@/services/records/sessionSchema';
import { joinFacts } from '@/utils/joinFacts';

type RowProps = Pick<ComponentProps<typeof ListRow>, 'actions' | 'onPress' | 'selected'>;

interface SessionRowProps extends RowProps {
  /** Null for a session in which nothing has happened. */
  session: Session | null;
  isLive: boolean;
}

export function SessionRow({ session, isLive, ...row }: SessionRowProps): ReactElement {
  const t = useTranslator(logMessages);
  const format = useFormat();
  const facts = session ? [format.dateTime(session.startedAt), session.label] : [];
  return (
    <ListRow
      {...row}
      title={session?.scenarioName ? format.text(session.scenarioName) : t('noScenario')}
      subtitle={joinFacts(facts)}
    >
      {isLive && <Badge tone="info" label={t('currentSession')} />}
    </ListRow>
  );
}
