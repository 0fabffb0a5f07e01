import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Copy from 'lucide-react-native/icons/copy';
import Scan from 'lucide-react-native/icons/scan';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DocumentThumbnail } from '../../../components/DocumentThumbnail';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { deleteLayer, duplicateLayer } from '../../../store/editorLayerThunks';
import type { OpenDesign } from '../../../store/editorSelectors';
import { useAppDispatch } from '../../../store/hooks';
import { colors, radii, shadows, sizes, spacing } from '../../../theme/tokens';
import { CompactText } from '../CompactText';

/** The thumbnail is redrawn when edits pause, so that it does not slow a slider down. */
const THUMBNAIL_DEBOUNCE_MS = 250;

interface ShirtButtonProps {
  design: OpenDesign;
  /** Shows only the colour, where the label would cover the print area. */
  isCompact: boolean;
  onPress: () => void;
}

export function ShirtButton({ design: { style, color }, isCompact, onPress }: ShirtButtonProps) {
  const { t } = useTranslation();
  return (
    <Touchable
      aria-label={t('editor.canvas.changeShirt', { style: style.name, color: color.name })}
      onPress={onPress}
      style={[styles.floating, styles.shirt]}
    >
      <View style={[styles.swatch, { backgroundColor: color.hex }]} />
      {!isCompact && (
        <>
          <View style={styles.shirtName}>
            <CompactText weight="semiBold" style={styles.shirtText}>
              {style.name}
            </CompactText>
            <CompactText color={colors.hint} style={styles.shirtText}>
              {color.name}
            </CompactText>
          </View>
          <Icon glyph={ChevronDown} size={16} strokeWidth={2} />
        </>
      )}
    </Touchable>
  );
}

interface PreviewButtonProps {
  design: OpenDesign;
  isWholeShirt: boolean;
  onPress: () => void;
}

export function PreviewButton({ design, isWholeShirt, onPress }: PreviewButtonProps) {
  const { t } = useTranslation();
  const [{ document, sideName }, setDebouncedDesign] = useState(design);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedDesign(design), THUMBNAIL_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [design]);
  return (
    <Touchable
      aria-label={t(isWholeShirt ? 'editor.canvas.editLabel' : 'editor.canvas.previewLabel')}
      onPress={onPress}
      style={[styles.floating, styles.preview]}
    >
      <View aria-hidden style={styles.previewPicture}>
        {isWholeShirt ? (
          <Icon glyph={Scan} />
        ) : (
          <DocumentThumbnail
            document={document}
            sideName={sideName}
            zoom={1.05}
            style={styles.thumbnail}
          />
        )}
      </View>
      <CompactText variant="micro" maxFontSizeMultiplier={1.1}>
        {t(isWholeShirt ? 'editor.canvas.edit' : 'editor.canvas.preview')}
      </CompactText>
    </Touchable>
  );
}

export function LayerButtons({ layerId }: { layerId: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <View style={styles.layerButtons}>
      <IconButton
        icon={Copy}
        variant="floating"
        label={t('editor.canvas.duplicate')}
        onPress={() => dispatch(duplicateLayer(layerId))}
      />
      <IconButton
        icon={Trash2}
        variant="floating"
        color={colors.error}
        label={t('editor.canvas.delete')}
        onPress={() => dispatch(deleteLayer(layerId))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    left: spacing.sm,
    alignItems: 'center',
    backgroundColor: colors.screen,
    boxShadow: shadows.floating,
  },
  shirt: {
    top: spacing.sm,
    height: sizes.touchTarget,
    flexDirection: 'row',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: radii.full,
  },
  swatch: {
    width: 24,
    height: 24,
    borderWidth: 1,
    borderColor: colors.swatchBorder,
    borderRadius: radii.full,
  },
  shirtName: { maxWidth: 110 },
  shirtText: { fontSize: 11, lineHeight: 14 },
  preview: { bottom: spacing.sm, width: 48, paddingVertical: spacing.xs, borderRadius: radii.md },
  previewPicture: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  thumbnail: { width: 40, aspectRatio: 1, backgroundColor: colors.transparent },
  layerButtons: { position: 'absolute', right: spacing.sm, bottom: spacing.sm, gap: spacing.sm },
});
