import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppSelector } from '../store/hooks';
import { selectIsOnline } from '../store/networkSlice';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface OfflineBannerProps {
  /** What the screen shows instead of current data. */
  message: string;
  onRetry?: () => void;
}

/** Precedes cached content while the phone is offline or the server does not answer. */
export function OfflineBanner({ message, onRetry }: OfflineBannerProps) {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const cause = t(isOnline ? 'common.banner.unreachable' : 'common.banner.offline');
  useAnnouncement(cause);
  return (
    <View role="status" style={styles.banner}>
      <Icon glyph={WifiOff} size={20} color={colors.screen} />
      <Text variant="caption" color={colors.screen} style={styles.message}>
        <Text variant="caption" weight="semiBold" color={colors.screen}>
          {cause}
        </Text>{' '}
        {message}
      </Text>
      {onRetry && (
        <Touchable onPress={onRetry} style={styles.retry}>
          <Text variant="small" weight="medium" color={colors.linkInverse}>
            {t('common.retry')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.text,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  retry: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
