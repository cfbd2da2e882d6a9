import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { Row } from './Row';
import { Text } from './Text';

interface SectionProps {
  title: string;
  description?: string;
  /** Stands at the end of the title's line. */
  action?: ReactNode;
  children?: ReactNode;
  testID?: string;
}

export function Section({
  title,
  description,
  action,
  children,
  testID,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section} testID={testID}>
      <Row>
        <View style={styles.titles}>
          <Text variant="heading">{title}</Text>
          {description ? (
            <Text variant="caption" tone="quiet">
              {description}
            </Text>
          ) : null}
        </View>
        {action}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.md },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: 160, gap: 2 },
});
