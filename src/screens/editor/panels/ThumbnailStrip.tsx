import { useCallback, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ViewToken } from 'react-native';
import { SelectionMark } from '../../../components/SelectionMark';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../theme/tokens';
import { CompactText } from '../CompactText';

export const THUMBNAIL_SIZE = { width: 72, height: 96 };
const ITEM_WIDTH = THUMBNAIL_SIZE.width + spacing.sm;
const INITIAL_ITEM_COUNT = 5;
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 0 };

interface ThumbnailStripProps {
  label: string;
  /** The name of the first choice, whose id is null. */
  noneLabel: string;
  options: { id: string; name: string }[];
  value: string | null;
  backgroundColor: string;
  renderThumbnail: (id: string | null) => ReactNode;
  onChange: (id: string | null) => void;
}

/** One choice from a virtualised row of previews, scrolled at first to the selected one. */
export function ThumbnailStrip(props: ThumbnailStripProps) {
  const { label, noneLabel, options, value, backgroundColor, renderThumbnail, onChange } = props;
  const items = [{ id: null, name: noneLabel }, ...options];
  const [initialIndex] = useState(() => Math.max(0, items.findIndex(({ id }) => id === value) - 2));
  // The list mounts items ahead of the scroll position, but a thumbnail is drawn only once seen.
  const [seenIndexes, setSeenIndexes] = useState<Set<ViewToken['index']>>(
    () => new Set(Array.from({ length: INITIAL_ITEM_COUNT }, (_, offset) => initialIndex + offset)),
  );
  const markItemsSeen = useCallback(({ viewableItems }: { viewableItems: ViewToken[] }) => {
    setSeenIndexes(indexes => new Set([...indexes, ...viewableItems.map(({ index }) => index)]));
  }, []);
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={label}
      data={items}
      keyExtractor={item => item.id ?? 'none'}
      initialNumToRender={INITIAL_ITEM_COUNT}
      initialScrollIndex={initialIndex}
      windowSize={3}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={markItemsSeen}
      getItemLayout={(_items, index) => ({ index, length: ITEM_WIDTH, offset: index * ITEM_WIDTH })}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item: { id, name }, index }) => (
        <Touchable
          role="radio"
          aria-checked={id === value}
          aria-label={name}
          onPress={() => onChange(id)}
          style={styles.item}
        >
          <View aria-hidden style={[styles.thumbnail, { backgroundColor }]}>
            {seenIndexes.has(index) && renderThumbnail(id)}
            {id === value ? (
              <SelectionMark borderRadius={radii.sm} />
            ) : (
              <View style={styles.border} />
            )}
          </View>
          <CompactText
            weight={id === value ? 'semiBold' : 'regular'}
            color={id === value ? colors.text : colors.hint}
          >
            {name}
          </CompactText>
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { paddingHorizontal: spacing.sm },
  item: { width: ITEM_WIDTH, alignItems: 'center', gap: 6 },
  thumbnail: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sm,
  },
  border: {
    position: 'absolute',
    inset: 0,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.swatchBorder,
    borderRadius: radii.sm,
  },
});
