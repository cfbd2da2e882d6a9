import Check from 'lucide-react-native/icons/check';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, Pressable, StyleSheet, View } from 'react-native';

import { useTranslator } from '@/services/i18n/hooks';
import { controlMessages } from '@/services/i18n/messages/controls';
import { searchItems } from '@/utils/textSearch';

import { Dialog } from '../overlay/Dialog';
import { colors, space } from '../theme';
import { EmptyState } from '../ui/EmptyState';
import { keyProps } from '../ui/keyProps';
import { Text } from '../ui/Text';
import type { Option, OptionValue } from './option';
import { radioGroupProps } from './radioGroup';
import { SearchField } from './SearchField';

const LONGEST_WITHOUT_SEARCH = 12;

interface OptionSheetProps<Value extends OptionValue> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value | null;
  onChoose: (value: Value) => void;
  onClose: () => void;
}

/** The list that a select opens. A long one can be searched, and draws only the rows in view. */
export function OptionSheet<Value extends OptionValue>({
  title,
  options,
  value,
  onChoose,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const t = useTranslator(controlMessages);
  const [query, setQuery] = useState('');
  const isLong = options.length > LONGEST_WITHOUT_SEARCH;
  const matches = useMemo(
    () => searchItems(options, query, ({ label, description = '' }) => `${label} ${description}`),
    [options, query],
  );

  return (
    <Dialog title={title} onClose={onClose} tall={isLong}>
      {isLong && (
        <SearchField label={t('search')} value={query} onChange={setQuery} style={styles.search} />
      )}
      <FlatList
        {...radioGroupProps(title, 'list')}
        data={matches}
        initialNumToRender={20}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={<EmptyState title={t('noMatches')} />}
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            chosen={item.value === value}
            onPress={() => onChoose(item.value)}
          />
        )}
      />
    </Dialog>
  );
}

interface OptionRowProps {
  option: Option<OptionValue>;
  chosen: boolean;
  onPress: () => void;
}

function OptionRow({ option, chosen, onPress }: OptionRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      {...keyProps({ ' ': onPress })}
      testID={option.testID}
      style={({ pressed }) => [styles.row, chosen && styles.chosen, pressed && styles.pressed]}
    >
      <View style={styles.texts}>
        <Text variant={chosen ? 'strong' : 'body'}>{option.label}</Text>
        {option.description ? (
          <Text variant="caption" tone="quiet">
            {option.description}
          </Text>
        ) : null}
      </View>
      {chosen && <Check size={20} color={colors.brand} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.sm },
  list: { paddingBottom: space.sm },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    outlineOffset: -2,
  },
  chosen: { backgroundColor: colors.brandTint },
  pressed: { backgroundColor: colors.pressed },
  texts: { flex: 1 },
});
