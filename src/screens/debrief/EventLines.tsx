import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/components/theme';
import { Text } from '@/components/ui/Text';
import type { EventLine } from '@/services/reports/debriefPage';

import { FirstFew } from './FirstFew';

export function EventLines({ lines }: { lines: EventLine[] }): ReactElement {
  return (
    <View style={styles.lines}>
      <FirstFew items={lines}>
        {(shown) =>
          shown.map(({ seq, at, text }) => (
            <View key={seq} accessible style={styles.line}>
              <Text variant="strong" style={styles.time}>
                {at}
              </Text>
              <Text style={styles.text}>{text}</Text>
            </View>
          ))
        }
      </FirstFew>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: space.sm },
  line: { flexDirection: 'row', gap: space.md },
  time: { minWidth: 44, flexShrink: 0 },
  text: { flex: 1 },
});
