import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Section } from '@/components/ui/Section';
import { useLocale, useTranslator } from '@/services/i18n/hooks';
import { debriefMessages } from '@/services/i18n/messages/debrief';
import { debriefPage } from '@/services/reports/debriefPage';

import { ChannelSection } from './ChannelSection';
import { CheckList, ObservedList } from './CheckLists';
import { DataTable } from './DataTable';
import { EventLines } from './EventLines';
import { FirstFew } from './FirstFew';
import { Findings } from './Findings';
import { SessionHeading } from './SessionHeading';
import { TalkingPoints } from './TalkingPoints';
import type { DebriefedSession } from './useDebrief';

interface DebriefReportProps extends DebriefedSession {
  isLive: boolean;
  onRefresh: () => void;
  action?: ReactNode;
}

export function DebriefReport({
  session,
  debrief,
  unreadableEvents,
  isLive,
  onRefresh,
  action,
}: DebriefReportProps): ReactElement {
  const t = useTranslator(debriefMessages);
  const locale = useLocale();
  const page = useMemo(
    () => debriefPage(debrief, { ...session, isLive, unreadableEvents }, locale),
    [debrief, session, isLive, unreadableEvents, locale],
  );
  const goesOn = isLive && debrief.ending === 'open';
  const heading = (
    <SessionHeading
      session={session}
      page={page}
      action={action}
      onRefresh={goesOn ? onRefresh : undefined}
    />
  );

  if (page.isEmpty) {
    return (
      <>
        {heading}
        <EmptyState icon={ClipboardList} title={t('empty.title')} message={t('empty.message')} />
      </>
    );
  }
  return (
    <>
      {heading}
      <Findings findings={page.findings} figures={page.figures} />
      {page.channels.map((channel) => (
        <ChannelSection key={channel.title} channel={channel} />
      ))}
      {page.alarms.rows.length > 0 && (
        <Section title={t('alarms')}>
          <Card>
            <FirstFew items={page.alarms.rows}>
              {(rows) => <DataTable table={{ ...page.alarms, rows }} headWidth={2} />}
            </FirstFew>
          </Card>
        </Section>
      )}
      {page.checks.length > 0 && (
        <Section title={t('checks')} description={page.score}>
          <CheckList lines={page.checks} />
        </Section>
      )}
      {page.observed.length > 0 && (
        <Section title={t('observed')}>
          <ObservedList lines={page.observed} sessionId={session.id} />
        </Section>
      )}
      {page.moments.length > 0 && (
        <Section title={t('moments')}>
          <Card>
            <EventLines lines={page.moments} />
          </Card>
        </Section>
      )}
      <TalkingPoints {...page} />
    </>
  );
}
