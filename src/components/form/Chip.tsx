import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { colors, radius, space, TOUCH_TARGET } from '../theme';
import { keyProps } from '../ui/keyProps';
import { Text } from '../ui/Text';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `radio` where only one chip of the row can be selected. */
  role?: 'checkbox' | 'radio';
  testID?: string;
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'checkbox',
  testID,
}: ChipProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      onPress={() => onPress()}
      {...keyProps({ ' ': onPress })}
      testID={testID}
      style={({ pressed }) => [styles.chip, selected && styles.selected, pressed && styles.pressed]}
    >
      {selected && <Check size={16} color={colors.brand} />}
      <Text variant="label" tone={selected ? 'info' : 'ink'}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
    borderColor: colors.edge,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.brandTint, borderColor: colors.brand },
  pressed: { backgroundColor: colors.pressed },
});
