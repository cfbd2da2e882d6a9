import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/components/theme';
import { IconButton } from '@/components/ui/IconButton';
import { useTranslator } from '@/services/i18n/hooks';
import { editorStepMessages } from '@/services/i18n/messages/editorSteps';
import { MAX_STEPS } from '@/services/scenario/scenarioShape';

import { useDraft } from '../editorContext';
import { RemoveButton } from '../Group';
import type { StepGrid } from './stepGrid';

export const BUTTONS_WIDTH = 5 * TOUCH_TARGET;

interface StepButtonsProps {
  index: number;
  grid: StepGrid;
  showsDetails: boolean;
  onShowDetails: (shown: boolean) => void;
}

export const StepButtons = memo(function StepButtons(props: StepButtonsProps): ReactElement {
  const { index, grid, showsDetails, onShowDetails } = props;
  const t = useTranslator(editorStepMessages);
  const position = index + 1;
  const isLast = useDraft(({ steps }) => position === steps.length);
  const isFull = useDraft(({ steps }) => steps.length >= MAX_STEPS);
  return (
    <View style={styles.buttons}>
      <IconButton
        icon={Ellipsis}
        tone="info"
        label={t('details', { position })}
        expanded={showsDetails}
        onPress={() => onShowDetails(!showsDetails)}
      />
      <IconButton
        icon={ArrowUp}
        label={t('moveUp', { position })}
        disabled={index === 0}
        onPress={() => grid.move(index, index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label={t('moveDown', { position })}
        disabled={isLast}
        onPress={() => grid.move(index, index + 1)}
      />
      <IconButton
        icon={Copy}
        label={t('duplicate', { position })}
        disabled={isFull}
        onPress={() => grid.duplicate(index)}
      />
      <RemoveButton name={t('step', { position })} onRemove={() => grid.remove(index)} />
    </View>
  );
});

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
});
