import ImageOff from 'lucide-react-native/icons/image-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useCachedImage } from '../../hooks/useCachedImage';
import type { StockPhoto } from '../../services/api/generatedApi';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../../theme/tokens';
import { requiresAttribution } from './licenses';

/** Keeps white text at a contrast of 4.5 over a white photo. */
const CREDIT_BACKGROUND = 'rgba(0, 0, 0, 0.56)';

interface PhotoTileProps {
  photo: StockPhoto;
  downloading: boolean;
  onPress: (photo: StockPhoto) => void;
}

export const PhotoTile = memo(function PhotoTile({ photo, downloading, onPress }: PhotoTileProps) {
  const { t } = useTranslation();
  const { uri, hasFailed } = useCachedImage(photo.thumbUrl);
  return (
    <Touchable
      aria-label={photo.title}
      aria-busy={downloading}
      accessibilityHint={t('library.addHint')}
      testID={`library-photo-${photo.id}`}
      onPress={() => onPress(photo)}
      style={styles.tile}
    >
      {uri ? <Image aria-hidden source={{ uri }} style={StyleSheet.absoluteFill} /> : null}
      {!uri && !hasFailed && <Skeleton style={StyleSheet.absoluteFill} />}
      {hasFailed && (
        <View style={styles.placeholder}>
          <Icon glyph={ImageOff} color={colors.hint} />
          <Text
            variant="caption"
            color={colors.hint}
            align="center"
            numberOfLines={3}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {photo.title}
          </Text>
        </View>
      )}
      {uri && requiresAttribution(photo.license) ? (
        <Text
          variant="micro"
          color={colors.screen}
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.credit}
        >
          {t('library.tileCredit', { author: photo.author })}
        </Text>
      ) : null}
      {downloading && (
        <ActivityIndicator
          aria-hidden
          color={colors.screen}
          style={[StyleSheet.absoluteFill, styles.progress]}
        />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 3 / 4,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: radii.sm,
    backgroundColor: colors.tile,
  },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  credit: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: CREDIT_BACKGROUND,
  },
  progress: { backgroundColor: colors.scrim },
});
