import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { hideNotice } from '@/components/overlay/notices';
import { Sheet } from '@/components/overlay/Sheet';
import { colors, radius, space } from '@/components/theme';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { wristbandWeight } from '@/services/clinical/weight';
import { prescriptionInWords } from '@/services/i18n/clinicalWords';
import { useFormat, useLocale, useTranslator } from '@/services/i18n/hooks';
import { bedsideMessages } from '@/services/i18n/messages/bedside';
import { clinicalMessages } from '@/services/i18n/messages/clinical';
import { isOnCard, isReplaced } from '@/services/pump/orders';
import type { Order } from '@/services/pump/orderSchema';
import { useDispatch, usePump } from '@/services/runtime/hooks';
import { hasText } from '@/utils/bilingual';

import { unreadOf } from './unread';

interface Closable {
  onClose: () => void;
}

export function WristbandSheet({ onClose }: Closable): ReactElement {
  return (
    <Sheet title={useTranslator(bedsideMessages)('wristband')} onClose={onClose}>
      <Wristband />
    </Sheet>
  );
}

function Wristband(): ReactElement | null {
  const format = useFormat();
  const patient = usePump((pump) => pump.bedside.patient);
  if (!patient) return null;
  return (
    <View style={styles.band}>
      <View style={styles.stud} />
      <View style={styles.fill}>
        <Text variant="strong">{format.text(patient.name)}</Text>
        {hasText(patient.details) && <Text tone="quiet">{format.text(patient.details)}</Text>}
      </View>
      <Text variant="figure">{format.quantity(wristbandWeight(patient), patient.weightUnit)}</Text>
    </View>
  );
}

/** The orders in the order given, what has happened since, and the handover. */
export function OrdersSheet({ onClose }: Closable): ReactElement {
  const t = useTranslator(bedsideMessages);
  const format = useFormat();
  const dispatch = useDispatch();
  const bedside = usePump((pump) => pump.bedside);
  const { orders, cues, handover } = bedside;
  // What was new as the card was picked up stays marked while it is read.
  const [seen] = useState(bedside.seen);
  const unread = unreadOf(bedside, seen);
  useEffect(() => {
    hideNotice();
    dispatch({ type: 'readOrders' });
  }, [dispatch, orders, cues]);

  return (
    <Sheet title={t('orders')} onClose={onClose} maxWidth={560} testID="orders-card">
      <Wristband />
      <View style={styles.notes}>
        {orders.filter(isOnCard).map((order, index) => (
          <OrderNote
            key={index}
            order={order}
            isNew={unread.orders.includes(order)}
            replaced={isReplaced(order, orders.filter(isOnCard))}
          />
        ))}
      </View>
      {cues.length > 0 && (
        <View style={styles.notes}>
          <Text variant="label" tone="quiet">
            {t('updates')}
          </Text>
          {cues.map((cue, index) => (
            <View key={index} style={[styles.note, index >= seen.cues && styles.fresh]}>
              <Text>{format.text(cue)}</Text>
            </View>
          ))}
        </View>
      )}
      {hasText(handover) && (
        <View style={styles.notes}>
          <Text variant="label" tone="quiet">
            {t('handover')}
          </Text>
          <Text>{format.text(handover)}</Text>
        </View>
      )}
    </Sheet>
  );
}

interface OrderNoteProps {
  order: Order;
  isNew: boolean;
  replaced: boolean;
}

function OrderNote({ order, isNew, replaced }: OrderNoteProps): ReactElement {
  const t = useTranslator(bedsideMessages);
  const term = useTranslator(clinicalMessages);
  const locale = useLocale();
  const { prescription, figuresHidden } = order;
  const text = useFormat().text(order.text);
  const struck = replaced && styles.struck;
  return (
    <View style={[styles.note, isNew && !replaced && styles.fresh]}>
      {prescription && !figuresHidden && (
        <Text variant="strong" style={[styles.figures, struck]}>
          {prescriptionInWords(prescription, locale)}
        </Text>
      )}
      {text !== '' && <Text style={figuresHidden && struck}>{text}</Text>}
      <Row>
        {prescription && <Badge label={term('channel', { slot: prescription.slots.join('/') })} />}
        {prescription && prescription.segment !== 'primary' && (
          <Badge label={term(`segment.${prescription.segment}`)} />
        )}
        {replaced && <Badge label={t('replaced')} />}
        {isNew && !replaced && <Badge label={t('new')} tone="info" />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: 32,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.page,
  },
  stud: { width: 16, height: 16, borderRadius: 8, borderWidth: 4, borderColor: colors.edge },
  notes: { gap: space.sm },
  note: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
  },
  fresh: { borderColor: colors.brand },
  figures: { fontSize: 18 },
  struck: { textDecorationLine: 'line-through', color: colors.quietInk },
});
