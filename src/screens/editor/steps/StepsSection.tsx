import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, radius, space, TOUCH_TARGET } from '@/components/theme';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useTranslator } from '@/services/i18n/hooks';
import { editorStepMessages } from '@/services/i18n/messages/editorSteps';
import { MAX_STEPS } from '@/services/scenario/scenarioShape';

import { AddButton } from '../AddButton';
import { useEditor, useStepIds } from '../editorContext';
import { COLUMNS, useGridLayout, type GridLayout } from './gridLayout';
import { BUTTONS_WIDTH } from './StepButtons';
import { createStepGrid } from './stepGrid';
import { StepRow } from './StepRow';
import { TextScaleGauge } from './TextScaleGauge';
import { useStepOptions } from './useStepOptions';

/** Each cell has its own label for a screen reader, so this is for the eye alone. */
function ColumnHeadings({ kind, cells }: GridLayout): ReactElement {
  const t = useTranslator(editorStepMessages);
  const columns = COLUMNS.filter((column) => kind === 'oneLine' || column !== 'cue');
  return (
    <View style={styles.headings} aria-hidden>
      <View style={styles.overHandle} />
      {columns.map((column) => (
        <View key={column} style={cells[column]}>
          <Text variant="small" tone="quiet">
            {t(`column.${column}`)}
          </Text>
        </View>
      ))}
      {kind === 'oneLine' && <View style={styles.overButtons} />}
    </View>
  );
}

export function StepsSection(): ReactElement {
  const t = useTranslator(editorStepMessages);
  const editor = useEditor();
  const [grid] = useState(() => createStepGrid(editor));
  const ids = useStepIds();
  const { fontScale, height } = useWindowDimensions();
  const [textScale, setTextScale] = useState(fontScale);
  const layout = useGridLayout(textScale);
  const options = useStepOptions();
  const isGrid = layout.kind !== 'cards';
  const { attach, update } = grid.window;

  useEffect(() => editor.scroller.watch(update), [editor.scroller, update]);
  useEffect(() => void update(), [update, ids, height]);

  return (
    <Section title={t('title')} description={t(ids.length > 0 ? 'hint' : 'empty')}>
      <TextScaleGauge onScale={setTextScale} />
      {ids.length > 0 && (
        <Card flush style={[styles.frame, !isGrid && styles.bare]}>
          {isGrid && <ColumnHeadings {...layout} />}
          <View ref={attach} collapsable={false} style={styles.rows}>
            {ids.map((id, index) => (
              <StepRow key={id} index={index} grid={grid} layout={layout} options={options} />
            ))}
          </View>
        </Card>
      )}
      <AddButton label={t('add')} count={ids.length} limit={MAX_STEPS} onPress={grid.add} />
    </Section>
  );
}

const styles = StyleSheet.create({
  // Clipping every row to the round corners would slow each key press.
  frame: { overflow: 'visible', paddingBottom: space.md },
  // A browser measures each item of a column again after a key press, but not of a wrapped row.
  rows: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start' },
  headings: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.xs,
    padding: space.sm,
    backgroundColor: colors.body,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  overHandle: { width: TOUCH_TARGET },
  overButtons: { width: BUTTONS_WIDTH },
  bare: { backgroundColor: 'transparent', borderWidth: 0, paddingBottom: 0 },
});
