import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import type { StockPhoto } from '../../services/api/generatedApi';
import { colors, spacing } from '../../theme/tokens';
import { PhotoTile } from './PhotoTile';

const COLUMN_COUNT = 3;
const CELL_PADDING = spacing.xs / 2;

interface PhotoGridProps {
  title: string;
  photos: StockPhoto[];
  /** The grid scrolls to its top when this changes. */
  filterKey: string;
  downloadingPhotoId: string | null;
  onPhotoPress: (photo: StockPhoto) => void;
}

export function PhotoGrid({
  title,
  photos,
  filterKey,
  downloadingPhotoId,
  onPhotoPress,
}: PhotoGridProps) {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const list = useRef<FlashListRef<StockPhoto>>(null);
  const countLabel = t('library.count', { count: photos.length });
  useAnnouncement(countLabel);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [filterKey]);

  return (
    <FlashList
      ref={list}
      testID="library-list-photos"
      data={photos}
      numColumns={COLUMN_COUNT}
      keyExtractor={photo => photo.id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      contentContainerStyle={[styles.content, { paddingBottom }]}
      ListHeaderComponent={
        <View style={styles.header}>
          <Text role="heading" variant="small" weight="semiBold" style={styles.title}>
            {title}
          </Text>
          <Text variant="caption" color={colors.hint}>
            {countLabel}
          </Text>
        </View>
      }
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <PhotoTile
            photo={item}
            downloading={item.id === downloadingPhotoId}
            onPress={onPhotoPress}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CELL_PADDING },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: CELL_PADDING,
    paddingVertical: spacing.sm,
  },
  title: { flexShrink: 1 },
  cell: { padding: CELL_PADDING },
});
