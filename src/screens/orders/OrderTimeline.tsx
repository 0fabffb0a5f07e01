import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Shirt from 'lucide-react-native/icons/shirt';
import Truck from 'lucide-react-native/icons/truck';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { OrderDetail } from '../../services/api/generatedApi';
import { colors, radii, spacing, tones } from '../../theme/tokens';
import { formatDayAndTime } from '../../translations/format';
import {
  getDisplayStatus,
  listTimelineSteps,
  type DisplayStatus,
  type TimelineStep,
} from './orderStatus';

const CURRENT_MARKERS: Record<DisplayStatus, { icon: IconGlyph; color: string }> = {
  pending_payment: { icon: CreditCard, color: tones.warning.text },
  confirming: { icon: Clock, color: tones.warning.text },
  payment_failed: { icon: X, color: colors.destructive },
  paid: { icon: CreditCard, color: colors.link },
  in_production: { icon: Shirt, color: tones.warning.text },
  shipped: { icon: Truck, color: colors.link },
  delivered: { icon: PackageCheck, color: colors.switchOn },
  cancelled: { icon: X, color: colors.hint },
};

export function OrderTimeline({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const steps = listTimelineSteps(order);
  return (
    <View role="list" aria-label={t('orders.timeline.label')}>
      {steps.map((step, index) => {
        const label = t(`orders.status.${step.name}`);
        const time = step.time ? formatDayAndTime(step.time) : '';
        return (
          <View
            key={step.name}
            accessible
            role="listitem"
            aria-label={t(`orders.timeline.${step.state}`, { step: label, time })}
            style={styles.step}
          >
            <View style={styles.track}>
              <Connector target={index > 0 ? step : undefined} />
              <Marker state={step.state} status={getDisplayStatus(order)} />
              <Connector target={steps[index + 1]} />
            </View>
            <View style={styles.text}>
              <Text
                weight={step.state === 'current' ? 'semiBold' : 'regular'}
                color={step.state === 'upcoming' ? colors.hint : colors.text}
              >
                {label}
              </Text>
              <Text variant="caption" color={colors.hint}>
                {time}
              </Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}

/** Half of the line that leads to `target`. */
function Connector({ target }: { target: TimelineStep | undefined }) {
  const backgroundColor = target?.state === 'upcoming' ? colors.chip : colors.text;
  return <View style={[styles.connector, target && { backgroundColor }]} />;
}

function Marker({ state, status }: { state: TimelineStep['state']; status: DisplayStatus }) {
  const { icon, color } = CURRENT_MARKERS[status];
  return (
    <View style={[styles.marker, styles[state], state === 'current' && { backgroundColor: color }]}>
      {state === 'complete' && (
        <Icon glyph={Check} size={12} strokeWidth={3} color={colors.screen} />
      )}
      {state === 'current' && <Icon glyph={icon} size={16} strokeWidth={2} color={colors.screen} />}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { width: 28, alignItems: 'center' },
  connector: { flex: 1, width: 2 },
  marker: {
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  complete: { backgroundColor: colors.text },
  current: { width: 28, height: 28 },
  upcoming: { borderWidth: 2, borderColor: colors.chip },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: 10,
  },
});
