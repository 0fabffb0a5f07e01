import { useCallback, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import type { useCachedImage } from '../../hooks/useCachedImage';
import type { DesignDetail } from '../../services/api/generatedApi';
import { colors, radii, spacing } from '../../theme/tokens';
import { formatCredit } from '../library/licenses';

export const SHARE_IMAGE_SIZE = { width: 1080, height: 1350 };

const ASPECT_RATIO = SHARE_IMAGE_SIZE.width / SHARE_IMAGE_SIZE.height;
/** Keeps the side toggle and the share buttons in view on a short screen. */
const RESERVED_HEIGHT = 328;

interface ShareCardProps {
  design: DesignDetail;
  preview: ReturnType<typeof useCachedImage>;
  onPreviewLoad: (uri: string) => void;
  /** Receives the view to capture, which is opaque and has square corners. */
  ref: Ref<View>;
}

/** Lengths are in pixels of the shared image, so that it has one layout on every phone. */
export function ShareCard({ design, preview, onPreviewLoad, ref }: ShareCardProps) {
  const { t } = useTranslation();
  const frame = useSafeAreaFrame();
  const width = Math.min(
    frame.width - 2 * spacing.lg,
    Math.round((frame.height - RESERVED_HEIGHT) * ASPECT_RATIO),
  );
  const scale = width / SHARE_IMAGE_SIZE.width;
  const name = design.owner.displayName;
  const credits = design.photoCredits.map(credit => formatCredit(credit, 'short'));
  const getTextProps = (fontSize: number) => ({
    allowFontScaling: false,
    style: { fontSize: fontSize * scale, lineHeight: 1.3 * fontSize * scale },
  });

  return (
    <View style={[styles.frame, { width, height: Math.round(width / ASPECT_RATIO) }]}>
      <View
        ref={ref}
        collapsable={false}
        accessible
        role="img"
        aria-label={t('feed.card.label', { title: design.title, name })}
        style={styles.card}
      >
        <View style={styles.preview}>
          {preview.uri ? (
            <PreviewImage key={preview.uri} uri={preview.uri} onLoad={onPreviewLoad} />
          ) : null}
        </View>
        <View style={{ gap: 12 * scale, padding: 56 * scale, paddingTop: 0 }}>
          <View style={[styles.caption, { gap: 32 * scale }]}>
            <View style={styles.names}>
              <Text weight="semiBold" numberOfLines={3} {...getTextProps(48)}>
                {design.title}
              </Text>
              <Text color={colors.hint} numberOfLines={1} {...getTextProps(36)}>
                {t('design.byline', { name })}
              </Text>
            </View>
            <Logo height={72 * scale} />
          </View>
          {credits.length > 0 && (
            <Text color={colors.hint} {...getTextProps(22)}>
              {credits.join(' · ')}
            </Text>
          )}
        </View>
      </View>
      {preview.uri ? null : (
        <View style={styles.status}>
          {preview.hasFailed ? (
            <Text role="alert" variant="small" color={colors.hint} align="center">
              {t('design.share.previewFailed')}
            </Text>
          ) : (
            <ActivityIndicator
              accessible
              accessibilityLabel={t('feed.loading')}
              color={colors.hint}
            />
          )}
        </View>
      )}
    </View>
  );
}

/** Has no fade, so that it is fully opaque when `onLoad` is called. */
function PreviewImage({ uri, onLoad }: { uri: string; onLoad: (uri: string) => void }) {
  const reportLoad = useCallback(() => onLoad(uri), [onLoad, uri]);
  return (
    <Image
      source={{ uri }}
      resizeMode="contain"
      fadeDuration={0}
      testID="share-image-preview"
      onLoad={reportLoad}
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', overflow: 'hidden', borderRadius: radii.lg },
  card: { flex: 1, overflow: 'hidden', backgroundColor: colors.tile },
  preview: { flex: 1 },
  // A preview has transparent margins, which extend past the space for the shirt.
  image: { position: 'absolute', top: '-2%', width: '100%', height: '105%' },
  caption: { flexDirection: 'row', alignItems: 'center' },
  names: { flex: 1 },
  status: { position: 'absolute', inset: spacing.xxl, justifyContent: 'center' },
});
