import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { SelectionMark } from '../../../components/SelectionMark';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../theme/tokens';
import { CompactText } from '../CompactText';

export const THUMBNAIL_SIZE = { width: 72, height: 96 };
const ITEM_WIDTH = THUMBNAIL_SIZE.width + spacing.sm;
const CONTENT_PADDING = spacing.sm;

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

function getItemIndexAt(offset: number): number {
  return Math.floor((offset - CONTENT_PADDING) / ITEM_WIDTH);
}

/** One choice from a virtualised row of previews, scrolled at first to the selected one. */
export function ThumbnailStrip(props: ThumbnailStripProps) {
  const { label, noneLabel, options, value, backgroundColor, renderThumbnail, onChange } = props;
  const items = [{ id: null, name: noneLabel }, ...options];
  const [initialIndex] = useState(() => Math.max(0, items.findIndex(({ id }) => id === value) - 2));
  // The list mounts items ahead of the scroll position, but only visible ones get a thumbnail.
  const { width } = useSafeAreaFrame();
  const initialOffset = Math.min(initialIndex * ITEM_WIDTH, items.length * ITEM_WIDTH - width);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(getItemIndexAt(initialOffset));
  const [lastVisibleIndex, setLastVisibleIndex] = useState(getItemIndexAt(initialOffset + width));
  return (
    <FlatList
      horizontal
      role="radiogroup"
      aria-label={label}
      data={items}
      keyExtractor={item => item.id ?? 'none'}
      initialNumToRender={6}
      initialScrollIndex={initialIndex}
      windowSize={3}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent: { contentOffset } }) => {
        setFirstVisibleIndex(getItemIndexAt(contentOffset.x));
        setLastVisibleIndex(getItemIndexAt(contentOffset.x + width));
      }}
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
            {index >= firstVisibleIndex && index <= lastVisibleIndex && renderThumbnail(id)}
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
  content: { paddingHorizontal: CONTENT_PADDING },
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
