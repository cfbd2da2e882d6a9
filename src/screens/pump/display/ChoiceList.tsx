import Check from 'lucide-react-native/icons/check';
import type { ReactElement, Ref } from 'react';
import { FlatList, Platform, Pressable, StyleSheet } from 'react-native';

import { Pointer } from '@/components/pump/Pointer';
import { pumpColors } from '@/components/pump/pumpColors';
import { lineHeightOf } from '@/components/pump/PumpText';

import { bandStyles } from './Band';
import { NameAndDetail } from './PageTitle';
import { useDisplayType } from './useDisplayType';

/** All of a built-in list, so that a keyboard and a screen reader reach its end at once. */
const FIRST_ROWS = 30;

/** The instructor's fingers may rest on a row for two seconds, and must choose nothing. */
const NOT_WHEN_HELD = { delayLongPress: 1800, onLongPress: (): void => undefined };

export interface Choice {
  id: string;
  name: string;
  detail?: string;
  current?: boolean;
}

interface ChoiceListProps<Item> {
  items: readonly Item[];
  describe: (item: Item) => Choice;
  onChoose: (item: Item) => void;
  ref?: Ref<FlatList<Item>>;
}

/** The one thing on the Pump screen that scrolls. */
export function ChoiceList<Item>({
  items,
  describe,
  onChoose,
  ref,
}: ChoiceListProps<Item>): ReactElement {
  // Room for a name of two lines and its concentration.
  const height = 3 * lineHeightOf(useDisplayType().small) + 1;
  return (
    <FlatList
      ref={ref}
      data={items}
      keyExtractor={(item) => describe(item).id}
      getItemLayout={(_items, index) => ({ index, length: height, offset: height * index })}
      initialNumToRender={FIRST_ROWS}
      indicatorStyle="white"
      persistentScrollbar
      style={styles.list}
      renderItem={({ item }) => (
        <ChoiceRow {...describe(item)} height={height} onPress={() => onChoose(item)} />
      )}
    />
  );
}

function ChoiceRow({
  id,
  name,
  detail,
  current,
  height,
  onPress,
}: Choice & { height: number; onPress: () => void }): ReactElement {
  const { body, inset } = useDisplayType();
  return (
    <Pressable
      role="button"
      aria-label={detail ? `${name} ${detail}` : name}
      onPress={onPress}
      {...NOT_WHEN_HELD}
      style={({ pressed }) => [
        bandStyles.band,
        styles.row,
        pressed && styles.pressed,
        { height, paddingHorizontal: inset },
      ]}
    >
      <NameAndDetail name={name} detail={detail} size={body + 1} />
      {current && <Check size={body + 2} color={pumpColors.displayActive} />}
      <Pointer id={id} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  list: {
    flex: 1,
    ...Platform.select({ web: { scrollbarColor: `${pumpColors.displayQuiet} transparent` } }),
  },
  row: { borderTopWidth: 1, borderColor: pumpColors.displayRule, outlineOffset: -3 },
  pressed: { backgroundColor: pumpColors.displayField },
});
