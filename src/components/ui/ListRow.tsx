import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, space } from '../theme';
import type { Icon } from './icon';
import { Row } from './Row';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: Icon;
  /** Badges or more text under the subtitle. Nothing that can be pressed. */
  children?: ReactNode;
  /** Buttons at the end of the row, apart from the row's own press. */
  actions?: ReactNode;
  onPress?: () => void;
  selected?: boolean;
  testID?: string;
}

export function ListRow({
  title,
  subtitle,
  icon: RowIcon,
  children,
  actions,
  onPress,
  selected = false,
  testID,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {RowIcon && <RowIcon size={22} color={colors.brand} />}
      <View style={styles.texts}>
        <Text variant="strong">{title}</Text>
        {subtitle ? (
          <Text variant="caption" tone="quiet">
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
    </>
  );
  return (
    <View style={[styles.row, selected && styles.selected]}>
      {onPress ? (
        <Pressable
          role="button"
          aria-current={selected}
          onPress={() => onPress()}
          testID={testID}
          style={({ pressed }) => [styles.main, pressed && styles.pressed]}
        >
          {content}
          {!actions && <ChevronRight size={18} color={colors.control} />}
        </Pressable>
      ) : (
        <View style={styles.main} testID={testID}>
          {content}
        </View>
      )}
      {actions ? <Row style={styles.actions}>{actions}</Row> : null}
      {selected && <View style={styles.marker} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: colors.surface,
    borderBottomColor: colors.line,
    borderBottomWidth: 1,
  },
  selected: { backgroundColor: colors.brandTint },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 4,
    backgroundColor: colors.brand,
  },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 200,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    outlineOffset: -2,
  },
  pressed: { backgroundColor: colors.pressed },
  texts: { flex: 1, gap: 2 },
  actions: { flexShrink: 1, gap: space.xs, paddingHorizontal: space.md, paddingVertical: space.xs },
});
