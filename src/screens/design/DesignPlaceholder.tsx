import { useNavigation } from '@react-navigation/native';
import Shirt from 'lucide-react-native/icons/shirt';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { radii, sizes, spacing } from '../../theme/tokens';
import { LoadingRegion } from '../feed/LoadingRegion';
import type { DesignResult } from './useDesign';

/** Replaces a design that is loading, has failed to load or is no longer available. */
export function DesignPlaceholder({ result }: { result: DesignResult }) {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <PlaceholderContent {...result} />
    </ScrollView>
  );
}

function PlaceholderContent({ query, isUnavailable }: DesignResult) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isUnavailable) {
    return (
      <EmptyState
        icon={Shirt}
        title={t('design.unavailable.title')}
        message={t('design.unavailable.message')}
        action={{
          label: t('design.unavailable.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true }),
        }}
      />
    );
  }
  if (query.error) {
    return <ErrorState error={query.error} retrying={query.isFetching} onRetry={query.refetch} />;
  }
  return (
    <LoadingRegion style={styles.skeletons}>
      <Skeleton style={styles.preview} />
      <Skeleton style={styles.title} />
      <Skeleton style={styles.subtitle} />
      <Skeleton style={styles.actions} />
    </LoadingRegion>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  skeletons: { gap: spacing.lg, paddingHorizontal: spacing.lg },
  preview: { aspectRatio: 1, borderRadius: radii.lg },
  title: { width: '60%', height: 24 },
  subtitle: { width: '45%', height: 14 },
  actions: { height: sizes.touchTarget },
});
