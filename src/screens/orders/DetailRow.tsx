import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconGlyph } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { OrderSummary } from '../../services/api/generatedApi';
import { colors, spacing } from '../../theme/tokens';

interface DetailRowProps {
  icon: IconGlyph;
  title: string;
  description: string;
  trailing?: ReactNode;
}

export function DetailRow({ icon, title, description, trailing }: DetailRowProps) {
  return (
    <View style={styles.row}>
      <Icon glyph={icon} />
      <View style={styles.text}>
        <Text variant="small" weight="semiBold">
          {title}
        </Text>
        <Text variant="caption" color={colors.hint}>
          {description}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

export function AddressRow({ order, trailing }: { order: OrderSummary; trailing?: ReactNode }) {
  const { name, line1, line2, city, region, postcode } = order.shippingAddress;
  const parts = [line1, line2, city, [region, postcode].filter(Boolean).join(' ')];
  const description = parts.filter(Boolean).join(', ');
  return <DetailRow icon={MapPin} title={name} description={description} trailing={trailing} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, paddingVertical: spacing.xs },
});
