import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useToast } from '../../hooks/useToast';
import { useDeviceServices } from '../../services/device/deviceServices';
import { colors, radii, spacing } from '../../theme/tokens';

export function TrackingCard({ trackingNumber }: { trackingNumber: string }) {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const { showToast, showError } = useToast();
  const copyNumber = () =>
    sharing.copyText(trackingNumber).then(() => showToast(t('orders.tracking.copied')), showError);
  return (
    <View style={styles.card}>
      <View style={styles.text}>
        <Text variant="caption" color={colors.hint}>
          {t('orders.tracking.label')}
        </Text>
        <Text variant="subheading" selectable>
          {trackingNumber}
        </Text>
      </View>
      <IconButton
        icon={Copy}
        variant="plain"
        label={t('orders.tracking.copy')}
        onPress={copyNumber}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 10,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.md,
  },
  text: { flex: 1 },
});
