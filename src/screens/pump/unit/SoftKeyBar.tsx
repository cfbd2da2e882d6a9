import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlankKey, Key } from '@/components/pump/keys/Key';
import { linesNeeded } from '@/components/pump/textFit';
import { useTranslator } from '@/services/i18n/hooks';
import { pumpKeyMessages } from '@/services/i18n/messages/pumpKeys';

import { clamp } from '../layout';
import { useLayout } from '../useLayout';
import { softKeyRows } from './softKeyRows';

export interface SoftKeyAction {
  id: string;
  label: string;
  /** It is the key to press next. */
  lit?: boolean;
  onPress: () => void;
}

interface SoftKeyBarProps {
  /** Most used first. */
  keys: SoftKeyAction[];
  fix: SoftKeyAction | null;
}

export function SoftKeyBar({ keys, fix }: SoftKeyBarProps): ReactElement {
  const t = useTranslator(pumpKeyMessages);
  const { softKeys, gap } = useLayout();
  const page = keys.map((key) => key.id).join();
  const [shown, setShown] = useState({ page, turns: 0 });
  if (shown.page !== page) setShown({ page, turns: 0 });
  const more: SoftKeyAction = {
    id: 'more',
    label: t('more'),
    onPress: () => setShown({ page, turns: shown.turns + 1 }),
  };

  // The bottom row comes first, so that its keys keep the focus as the row above comes and goes.
  const rows = softKeyRows(keys, fix, softKeys, shown.turns).reverse();
  return (
    <View style={[styles.rows, { gap }]}>
      {rows.map((row, index) => (
        <SoftKeyRow key={index} keys={row.map((place) => (place === 'more' ? more : place))} />
      ))}
    </View>
  );
}

function SoftKeyRow({ keys }: { keys: (SoftKeyAction | 'blank')[] }): ReactElement {
  const { softKeys, display, gap } = useLayout();
  const width = (display.width + gap) / keys.length - gap;
  const size = clamp(width / 7.2, 12, 16);
  return (
    <View style={[styles.row, { height: softKeys.height, gap }]}>
      {keys.map((key, index) =>
        key === 'blank' ? (
          <BlankKey key={index} style={[styles.key, { width }]} />
        ) : (
          <Key
            key={key.id}
            testID={`soft-${key.id}`}
            label={key.label}
            labelSize={size}
            width={width}
            look={key.lit ? 'lit' : 'soft'}
            onPress={key.onPress}
            style={
              linesNeeded(key.label, size, width * 0.86) > 2 ? { width: width * 1.2 } : styles.key
            }
          />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flexDirection: 'column-reverse' },
  row: { flexDirection: 'row' },
  key: { flexShrink: 1 },
});
