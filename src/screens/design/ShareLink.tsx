import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useToast } from '../../hooks/useToast';
import { useDeviceServices } from '../../services/device/deviceServices';
import { colors, radii, spacing } from '../../theme/tokens';

export function ShareLink({ url, allowRemix }: { url: string; allowRemix: boolean }) {
  const { t } = useTranslation();
  const { sharing } = useDeviceServices();
  const { showToast, showError } = useToast();
  return (
    <View style={styles.section}>
      <View style={styles.field}>
        <Icon glyph={Link} size={18} />
        <Text variant="small" numberOfLines={1} style={styles.url}>
          {url.replace(/^https?:\/\//, '')}
        </Text>
        <Button
          size="small"
          variant="link"
          label={t('design.share.copy')}
          aria-label={t('design.share.copyLink')}
          testID="share-button-copy"
          onPress={() =>
            sharing.copyText(url).then(() => showToast(t('design.share.copied')), showError)
          }
        />
      </View>
      <Text variant="caption" color={colors.hint} align="center">
        {t(allowRemix ? 'design.share.remixableCaption' : 'design.share.caption')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.tile,
  },
  url: { flex: 1 },
});
