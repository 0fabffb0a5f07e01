import Repeat2 from 'lucide-react-native/icons/repeat-2';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ImageSkeleton } from '../../components/ImageSkeleton';
import { MockupTile } from '../../components/MockupTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { usePushScreen } from '../../hooks/usePushScreen';
import type { DesignSummary } from '../../services/api/generatedApi';
import { colors, COMPACT_FONT_SCALE, sizes, spacing } from '../../theme/tokens';
import { formatDay } from '../../translations/format';
import { LikeButton } from './LikeButton';

export type CardCaption = 'author' | 'date';

interface DesignCardProps {
  design: DesignSummary;
  caption: CardCaption;
  style?: StyleProp<ViewStyle>;
}

export function DesignCard({ design, caption, style }: DesignCardProps) {
  const { t } = useTranslation();
  const pushScreen = usePushScreen();
  const { title, createdAt, remixOfId } = design;
  const name = design.owner.displayName;
  const titleLineCount = PixelRatio.getFontScale() > COMPACT_FONT_SCALE ? 2 : 1;
  return (
    <View testID="feed-card-design" style={style}>
      <Touchable
        aria-label={t(remixOfId ? 'feed.card.remixLabel' : 'feed.card.label', { title, name })}
        testID="feed-card-open"
        onPress={() => pushScreen('DesignDetail', { designId: design.id })}
      >
        <MockupTile
          url={design.thumbUrl}
          tag={remixOfId ? { label: t('feed.card.remixTag'), icon: Repeat2 } : undefined}
        >
          <ImageSkeleton url={design.thumbUrl} />
        </MockupTile>
        <Text variant="small" weight="semiBold" numberOfLines={titleLineCount} style={styles.title}>
          {title}
        </Text>
      </Touchable>
      <View style={styles.captionRow}>
        <Text variant="caption" color={colors.hint} numberOfLines={1} style={styles.caption}>
          {caption === 'author' ? name : formatDay(createdAt)}
        </Text>
        {design.visibility === 'public' && <LikeButton design={design} variant="plain" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.sm, paddingHorizontal: 2 },
  // The row is as high as the like button's target, and overlaps the title to stay close to it.
  captionRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.md,
    marginBottom: spacing.xs,
    paddingHorizontal: 2,
    pointerEvents: 'box-none',
  },
  caption: { flex: 1, marginVertical: spacing.md },
});
