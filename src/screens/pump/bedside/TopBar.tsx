import Plug from 'lucide-react-native/icons/plug';
import Unplug from 'lucide-react-native/icons/unplug';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { showNotice } from '@/components/overlay/notices';
import { Touchable } from '@/components/pump/keys/Touchable';
import { PumpText, SMALLEST_TEXT } from '@/components/pump/PumpText';
import { colors, radius, TOUCH_TARGET } from '@/components/theme';
import { TrainingLabel } from '@/screens/panel/TrainingLabel';
import { OrderCard } from '@/screens/practice/lateParts';
import { wristbandWeight } from '@/services/clinical/weight';
import { useFormat, useTranslator } from '@/services/i18n/hooks';
import { bedsideMessages } from '@/services/i18n/messages/bedside';
import { pumpKeyMessages } from '@/services/i18n/messages/pumpKeys';
import { usePracticeView, usePump } from '@/services/runtime/hooks';
import { hasText } from '@/utils/bilingual';

import { useCommands } from '../useCommands';
import { useLayout } from '../useLayout';
import { unreadOf } from './unread';

const WIDTH_FOR_NAME = 1000;
/** The training label and the three chips. */
const WIDTH_BESIDE_ORDER = 325;
const WIDTH_FOR_WORDS = 780;

/** The app's name and the training label, then the wristband, the orders and the mains lead. */
export function TopBar(): ReactElement {
  const { width, topBarHeight, gap, order, arrangement } = useLayout();
  const holdsOrder = order !== null && arrangement === 'phoneTurned';
  const roomy = width >= WIDTH_FOR_WORDS && !holdsOrder;
  return (
    <View style={[styles.bar, { height: topBarHeight, gap }]}>
      {roomy && (
        <PumpText role="heading" size={19} weight="bold" color={colors.brandPressed}>
          InfuDojo
        </PumpText>
      )}
      <View style={styles.label}>
        <TrainingLabel compact={!roomy} />
      </View>
      {holdsOrder && <OrderCard width={width - WIDTH_BESIDE_ORDER} height={topBarHeight - 1} />}
      <Wristband named={roomy && width >= WIDTH_FOR_NAME} />
      {order ? <LeaveOrder /> : <OrdersTab brief={!roomy} />}
      <MainsLead worded={roomy} />
    </View>
  );
}

function Wristband({ named }: { named: boolean }): ReactElement | null {
  const t = useTranslator(bedsideMessages);
  const format = useFormat();
  const { read } = useCommands();
  const patient = usePump((pump) => pump.bedside.patient);
  if (!patient) return null;
  const name = format.text(patient.name);
  const weight = format.quantity(wristbandWeight(patient), patient.weightUnit);
  return (
    <Touchable
      aria-label={`${t('wristband')}: ${name} ${weight}`}
      onPress={() => read({ kind: 'wristband' })}
      style={[styles.chip, styles.band]}
    >
      {named && (
        <PumpText size={14} color={colors.ink} numberOfLines={1} style={styles.name}>
          {name}
        </PumpText>
      )}
      <ChipText text={weight} />
    </Touchable>
  );
}

function OrdersTab({ brief }: { brief: boolean }): ReactElement | null {
  const t = useTranslator(bedsideMessages);
  const format = useFormat();
  const { read } = useCommands();
  const bedside = usePump((pump) => pump.bedside);
  const { orders, cues } = unreadOf(bedside, bedside.seen);
  const count = orders.length + cues.length;
  const order = orders.at(-1);
  const cue = cues.at(-1);
  useEffect(() => order && showNotice(t('newOrder')), [order, t]);
  useEffect(() => cue && showNotice(format.text(cue)), [cue, format]);

  if (bedside.orders.length + bedside.cues.length === 0 && !hasText(bedside.handover)) return null;
  const unread = t('unread', { count });
  return (
    <Touchable
      aria-label={count > 0 ? `${t('orders')} ${unread}` : t('orders')}
      onPress={() => read({ kind: 'orders' })}
      style={[styles.chip, count > 0 && styles.calling]}
    >
      <ChipText text={t('orders')} />
      {count > 0 && (
        <PumpText
          size={SMALLEST_TEXT}
          weight="semiBold"
          color={colors.surface}
          style={styles.count}
        >
          {brief ? count : unread}
        </PumpText>
      )}
    </Touchable>
  );
}

function LeaveOrder(): ReactElement {
  const t = useTranslator(pumpKeyMessages);
  const leaveOrder = usePracticeView((view) => view.leaveOrder);
  return (
    <Touchable onPress={leaveOrder} style={styles.chip}>
      <ChipText text={t('leave')} />
    </Touchable>
  );
}

function MainsLead({ worded }: { worded: boolean }): ReactElement {
  const t = useTranslator(bedsideMessages);
  const { handle } = useCommands();
  const pluggedIn = usePump((pump) => pump.power.pluggedIn);
  const state = pluggedIn ? 'pluggedIn' : 'unplugged';
  const LeadIcon = pluggedIn ? Plug : Unplug;
  return (
    <Touchable
      aria-label={t(`lead.${state}`)}
      onPress={() => handle({ type: 'toggleMains' })}
      style={[styles.chip, !pluggedIn && styles.loose]}
    >
      <LeadIcon size={18} color={colors.ink} />
      {worded && <ChipText text={t(state)} />}
    </Touchable>
  );
}

function ChipText({ text }: { text: string }): ReactElement {
  return (
    <PumpText size={14} weight="semiBold" color={colors.ink}>
      {text}
    </PumpText>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, flexDirection: 'row' },
  chip: {
    height: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingHorizontal: 12,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.surface,
  },
  band: { borderRadius: radius.pill },
  name: { maxWidth: 220 },
  calling: { borderColor: colors.brand, backgroundColor: colors.brandTint },
  loose: { borderStyle: 'dashed', borderColor: colors.quietInk },
  count: {
    overflow: 'hidden',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 10,
    backgroundColor: colors.brand,
  },
});
