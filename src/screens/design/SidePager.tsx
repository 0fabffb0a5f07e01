import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { MOCKUP_HEIGHT, MOCKUP_WIDTH, SIDE_NAMES, type SideName } from '../../artwork/types';
import { IconButton } from '../../components/IconButton';
import { SideToggle } from '../../components/SideToggle';
import type { DesignSummary } from '../../services/api/generatedApi';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { SidePreview } from './SidePreview';

const SCREEN_HEIGHT_FRACTION = 0.52;
/** Keeps the author, the actions and the order bar in view on a short screen. */
const RESERVED_HEIGHT = 344;

interface SidePagerProps {
  design: DesignSummary;
  sideName: SideName;
  onSideChange: (sideName: SideName) => void;
  onZoom: () => void;
}

/** Both sides of the shirt. The toggle scrolls, and the scroll position sets `sideName`. */
export function SidePager({ design, sideName, onSideChange, onZoom }: SidePagerProps) {
  const { t } = useTranslation();
  const scrollViewRef = useRef<ScrollView>(null);
  const frame = useSafeAreaFrame();
  const width = frame.width - 2 * spacing.lg;
  const height = Math.min(
    Math.round(frame.height * SCREEN_HEIGHT_FRACTION),
    frame.height - RESERVED_HEIGHT,
  );
  const previewWidth = Math.min(
    width,
    ((height - sizes.touchTarget) * MOCKUP_WIDTH) / MOCKUP_HEIGHT,
  );

  function scrollToSide(name: SideName, animated = true): void {
    scrollViewRef.current?.scrollTo({ x: SIDE_NAMES.indexOf(name) * width, animated });
  }

  return (
    <View style={styles.tile}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event =>
          onSideChange(event.nativeEvent.contentOffset.x < width / 2 ? 'front' : 'back')
        }
        onContentSizeChange={() => scrollToSide(sideName, false)}
      >
        {SIDE_NAMES.map(name => (
          <Pressable
            key={name}
            role="button"
            aria-label={t(`design.preview.${name}`, { title: design.title })}
            accessibilityHint={t('design.zoom.open')}
            testID={`design-preview-${name}`}
            onPress={onZoom}
            style={[styles.page, { width, height }]}
          >
            <SidePreview design={design} sideName={name} width={previewWidth} />
          </Pressable>
        ))}
      </ScrollView>
      <SideToggle value={sideName} onChange={scrollToSide} style={styles.toggle} />
      <IconButton
        icon={ZoomIn}
        label={t('design.zoom.open')}
        onPress={onZoom}
        style={styles.zoomButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden', borderRadius: radii.lg, backgroundColor: colors.tile },
  page: { alignItems: 'center', justifyContent: 'center', paddingBottom: spacing.xxl + spacing.xs },
  zoomButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  toggle: {
    position: 'absolute',
    bottom: spacing.sm,
    alignSelf: 'center',
    backgroundColor: colors.chip,
  },
});
