import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { radius, space } from '@/components/theme';
import { Card } from '@/components/ui/Card';

/** Tighter than a page's card, so that the panel fits a tablet without scrolling. */
export function PanelCard({ style, ...view }: ViewProps): ReactElement {
  return <Card {...view} style={[styles.card, style]} />;
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: 10, borderRadius: radius.md },
});
