import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '../theme';
import { Button, type ButtonProps } from './Button';
import type { Icon } from './icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  /** What to do next. */
  message?: string;
  icon?: Icon;
  action?: ButtonProps;
}

export function EmptyState({
  title,
  message,
  icon: StateIcon,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      {StateIcon && (
        <View style={styles.disc}>
          <StateIcon size={28} color={colors.brand} />
        </View>
      )}
      <Text variant="strong" style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text tone="quiet" style={styles.text}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  disc: { padding: space.lg, borderRadius: radius.pill, backgroundColor: colors.brandTint },
  text: { textAlign: 'center', maxWidth: 420 },
  action: { marginTop: space.sm },
});
