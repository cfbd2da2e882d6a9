import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, TOUCH_TARGET } from '@/components/theme';
import { useTranslator } from '@/services/i18n/hooks';
import { editorStepMessages } from '@/services/i18n/messages/editorSteps';
import type { StepDraft } from '@/services/scenario/authoring/stepDraft';
import { within } from '@/services/scenario/validation/fault';

import { useDisclosed } from '../Disclosure';
import { useDraft, useFaults } from '../editorContext';
import type { Part } from '../fields/part';
import { useFaultAt } from '../fields/useFields';
import { DraggableRow, DragHandle } from './Draggable';
import { COLUMNS } from './gridLayout';
import { StepButtons } from './StepButtons';
import { StepCell, type RowProps } from './StepCell';
import { StepDetails } from './StepDetails';
import { CellFaults, StepSummary } from './StepNotes';
import { WindowedRow } from './WindowedRow';

function StepFields({ value, ...row }: RowProps & { value: StepDraft }): ReactElement {
  const { index, grid, layout } = row;
  const t = useTranslator(editorStepMessages);
  const faults = within(useFaults(), ['steps', index]);
  const inCells = COLUMNS.flatMap((column) => within(faults, [column]));
  const { ref: marker } = useFaultAt(inCells)();
  const [showsDetails, showDetails] = useDisclosed(faults.length > inCells.length);

  const step: Part<StepDraft> = {
    value,
    faults,
    onChange(changed) {
      if (changed.container && !value.container) showDetails(true);
      grid.change(changed);
    },
  };
  const handle = <DragHandle index={index} drag={grid.drag} />;
  const buttons = (
    <StepButtons
      index={index}
      grid={grid}
      showsDetails={showsDetails}
      onShowDetails={showDetails}
    />
  );
  const cells = COLUMNS.map((column) => (
    <StepCell key={column} column={column} step={step} {...row} />
  ));
  const name = t('step', { position: index + 1 });
  const isCard = layout.kind === 'cards';

  return (
    <WindowedRow {...row} name={name} alwaysDrawn={faults.length > 0}>
      <View
        ref={marker}
        role="group"
        aria-label={name}
        style={[styles.step, isCard ? styles.card : styles.row, faults.length > 0 && styles.faulty]}
      >
        <View style={styles.line}>
          {handle}
          {layout.kind === 'oneLine' && cells}
          {layout.kind === 'twoLines' ? cells.slice(0, -1) : buttons}
        </View>
        {layout.kind === 'twoLines' && (
          <View style={[styles.line, styles.below, styles.indented]}>
            {cells.at(-1)}
            {buttons}
          </View>
        )}
        {isCard && <View style={styles.fields}>{cells}</View>}
        <View style={!isCard && styles.indented}>
          <CellFaults {...step} />
          {showsDetails ? <StepDetails {...step} /> : <StepSummary step={value} />}
        </View>
      </View>
    </WindowedRow>
  );
}

export const StepRow = memo(function StepRow(row: RowProps): ReactElement | null {
  const step = useDraft(({ steps }) => steps[row.index]);
  if (!step) return null;
  return (
    <DraggableRow
      index={row.index}
      drag={row.grid.drag}
      onHeight={(height) => row.grid.noteHeight(step.id, height)}
    >
      <StepFields {...row} value={step} />
    </DraggableRow>
  );
});

const styles = StyleSheet.create({
  step: { backgroundColor: colors.surface, borderColor: colors.line },
  row: { padding: space.sm, borderTopWidth: 1 },
  card: {
    marginBottom: space.sm,
    padding: space.md,
    paddingTop: space.xs,
    borderWidth: 1,
    borderRadius: radius.lg,
  },
  faulty: { backgroundColor: colors.alarmTint, borderColor: colors.alarm },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.xs },
  below: { marginTop: space.xs },
  indented: { marginLeft: TOUCH_TARGET + space.xs },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
