import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChannelBadge } from '@/components/pump/ChannelBadge';
import { space } from '@/components/theme';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { panelMessages } from '@/services/i18n/messages/panel';
import { moduleState } from '@/services/pump/reading';
import type { Slot } from '@/services/pump/slots';
import { usePump } from '@/services/runtime/hooks';

export function ChannelTitle({ slot }: { slot: Slot }): ReactElement {
  const t = useTranslator(panelMessages);
  const term = useTranslator(clinicalMessages);
  const type = usePump(({ modules }) => (modules[slot].attached ? modules[slot].type : null));
  const state = usePump((pump) => moduleState(pump, slot));
  return (
    <View style={styles.title}>
      <ChannelBadge slot={slot} size={28} selected={type !== null} />
      <View style={styles.texts}>
        <Text variant="label">{type ? term(`state.${state}`) : t('noModule')}</Text>
        {type && (
          <Text variant="small" tone="quiet">
            {term(`moduleType.${type}`)}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: 34, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  texts: { flex: 1 },
});
