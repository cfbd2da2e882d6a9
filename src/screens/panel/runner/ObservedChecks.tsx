import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RatingButtons } from '@/components/form/RatingButtons';
import { space } from '@/components/theme';
import { Text } from '@/components/ui/Text';
import { ratingsOf } from '@/services/debrief/checks/checks';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { panelMessages } from '@/services/i18n/messages/panel';
import { useLive, useSession } from '@/services/runtime/hooks';
import { useHistory } from '@/services/runtime/useHistory';
import { useStored } from '@/services/runtime/useStored';
import type { Check } from '@/services/scenario/checkSchema';

import { PanelCard } from '../PanelCard';
import { useCommand } from '../useCommand';

type ObservedCheck = Extract<Check, { kind: 'observed' }>;

function CheckList({ checks }: { checks: ObservedCheck[] }): ReactElement {
  const t = useTranslator(panelMessages);
  const format = useFormat();
  const send = useCommand();
  const history = useHistory();
  const sessionId = useLive((live) => live.sessionId);
  const readRatings = useCallback(async () => {
    const { items } = await history.allEvents({ sessionId, types: ['instructor'] });
    return ratingsOf(items);
  }, [history, sessionId]);
  const ratings = useStored('events', readRatings).value;

  return (
    <View style={styles.list}>
      <Text variant="small" tone="quiet" role="heading" aria-level={2}>
        {t('observedChecks')}
      </Text>
      {checks.map(({ id, text }) => (
        <View key={id} style={styles.check}>
          <Text variant="caption" style={styles.text}>
            {format.text(text)}
          </Text>
          <RatingButtons
            subject={format.text(text)}
            value={ratings?.get(id) ?? null}
            onChange={(met) => send({ type: 'observe', checkId: id, text, met })}
          />
        </View>
      ))}
    </View>
  );
}

export function ObservedChecks({ style }: Pick<ViewProps, 'style'>): ReactElement | null {
  const checks = useSession(({ run }) => run?.scenario.checks);
  const observed = checks?.filter((check) => check.kind === 'observed') ?? [];
  if (observed.length === 0) return null;
  return (
    <PanelCard style={style}>
      <CheckList checks={observed} />
    </PanelCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: 2 },
  check: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  text: { flex: 1 },
});
