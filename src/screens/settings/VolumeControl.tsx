import Volume2 from 'lucide-react-native/icons/volume-2';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Slider } from '@/components/form/Slider';
import { space } from '@/components/theme';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { useTranslator } from '@/services/i18n/hooks';
import { settingsMessages } from '@/services/i18n/messages/settings';
import { useServices, useSettings } from '@/services/runtime/hooks';

import { useSaveSettings } from './useSaveSettings';

export function VolumeControl(): ReactElement {
  const t = useTranslator(settingsMessages);
  const { audio } = useServices();
  const save = useSaveSettings();
  const savedPercent = useSettings(({ volume }) => Math.round(volume * 100));
  const [movedTo, setMovedTo] = useState<number | null>(null);
  const percent = movedTo ?? savedPercent;
  const percentText = t('percent', { value: percent });

  const commit = async (chosen: number): Promise<void> => {
    await save({ volume: chosen / 100 });
    setMovedTo((latest) => (latest === chosen ? null : latest));
  };

  return (
    <Row style={styles.row}>
      <Slider
        label={t('volume')}
        hint={percent === 0 ? t('silent') : percentText}
        min={0}
        max={100}
        step={5}
        value={percent}
        valueText={percentText}
        onChange={setMovedTo}
        onCommit={commit}
        style={styles.slider}
      />
      <Button icon={Volume2} label={t('testTone')} onPress={() => audio.play('medium')} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: space.xl },
  slider: { flexGrow: 1, flexShrink: 1, flexBasis: 220 },
});
