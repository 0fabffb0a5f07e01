import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { refreshCatalogue } from '../../store/catalogueThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { colors, sizes, spacing } from '../../theme/tokens';
import { LaunchScreen } from './LaunchScreen';

/** Shows the first catalogue download, or its failure with a retry. */
export function FirstLaunchScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { error, isRefreshing } = useAppSelector(state => state.catalogue);
  const paddingBottom = useBottomPadding();

  if (!error) {
    return (
      <>
        <LaunchScreen />
        <View role="status" style={[styles.progress, { paddingBottom }]}>
          <ActivityIndicator aria-hidden color={colors.hint} />
          <Text variant="small" color={colors.hint} align="center">
            {t('library.firstLaunch.loading')}
          </Text>
        </View>
      </>
    );
  }
  const isOffline = error.code === 'offline';
  return (
    <Screen>
      <View style={styles.header}>
        <Logo height={32} />
      </View>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <EmptyState
          icon={isOffline ? WifiOff : CloudAlert}
          title={isOffline ? error.message : t('library.firstLaunch.errorTitle')}
          message={isOffline ? t('library.firstLaunch.offlineMessage') : error.message}
          action={{
            label: t('common.tryAgain'),
            loading: isRefreshing,
            testID: 'startup-button-retry',
            onPress: () => void dispatch(refreshCatalogue()),
          }}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    bottom: spacing.xxl,
    gap: spacing.md,
  },
  header: { height: sizes.header, alignItems: 'center', justifyContent: 'center' },
  content: { flexGrow: 1 },
});
