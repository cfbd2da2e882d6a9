import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { space } from '../theme';
import { Banner } from '../ui/Banner';
import { Button, type ButtonProps } from '../ui/Button';
import { Row } from '../ui/Row';

export interface DialogBodyProps {
  children?: ReactNode;
  /** Stay in view under the content. The main one comes last. */
  actions?: ButtonProps[];
  /** Stays in view above the actions. A notice would be hidden behind the dialog. */
  error?: string;
  /** It holds no control, so it takes the focus itself for a keyboard to scroll it. */
  readOnly?: boolean;
}

export function DialogBody({ children, actions, error, readOnly }: DialogBodyProps): ReactElement {
  return (
    <>
      <ScrollView
        tabIndex={readOnly ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.block}
      >
        {children}
      </ScrollView>
      {error ? (
        <View style={styles.block}>
          <Banner tone="danger" message={error} />
        </View>
      ) : null}
      {actions && (
        <Row style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  actions: { justifyContent: 'flex-end', padding: space.lg, paddingTop: space.xs },
});
