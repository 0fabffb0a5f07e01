import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { Divider } from '../../components/Divider';
import { Text } from '../../components/Text';
import { listUniqueItems } from '../../services/api/pageItems';
import { socialApi } from '../../services/api/socialApi';
import { spacing } from '../../theme/tokens';
import { DesignCard } from '../feed/DesignCard';

/** The public remixes of a design, if it has any. */
export function RemixList({ designId }: { designId: string }) {
  const { t } = useTranslation();
  const { currentData, hasNextPage, fetchNextPage } =
    socialApi.endpoints.getDesignPages.useInfiniteQuery(
      { remixOfId: designId },
      { refetchOnMountOrArgChange: true },
    );
  const remixes = listUniqueItems(currentData);
  if (remixes.length === 0) {
    return null;
  }
  return (
    <View style={styles.section}>
      <Divider />
      <Text role="heading" variant="subheading">
        {t('design.remix.list')}
      </Text>
      <FlatList
        horizontal
        data={remixes}
        renderItem={({ item }) => <DesignCard design={item} caption="author" style={styles.card} />}
        initialNumToRender={3}
        windowSize={3}
        showsHorizontalScrollIndicator={false}
        onEndReached={() => hasNextPage && fetchNextPage()}
        contentContainerStyle={styles.cards}
        style={styles.list}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xs, marginBottom: -spacing.lg },
  list: { marginHorizontal: -spacing.lg },
  cards: { paddingLeft: spacing.lg, paddingRight: spacing.xs },
  card: { width: 144, marginRight: spacing.md },
});
