import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { ImageShape } from '../../../artwork/crop';
import { getShapePath } from '../../../artwork/scene/shapes';
import { Touchable } from '../../../components/Touchable';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { CompactText } from '../CompactText';

const SHAPES: ImageShape[] = ['none', 'rounded', 'circle', 'oval', 'arch', 'heart', 'star'];
const ICON_HEIGHT = 20;
const NARROW_ICON_WIDTH = 15;

interface ShapePickerProps {
  value: ImageShape;
  onChange: (shape: ImageShape) => void;
}

export function ShapePicker({ value, onChange }: ShapePickerProps) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('editor.adjust.shape')} style={styles.row}>
      {SHAPES.map(shape => {
        const width = shape === 'oval' || shape === 'arch' ? NARROW_ICON_WIDTH : ICON_HEIGHT;
        return (
          <Touchable
            key={shape}
            role="radio"
            aria-checked={shape === value}
            onPress={() => onChange(shape)}
            style={[styles.tile, shape === value && styles.selected]}
          >
            <Svg width={width + 2} height={ICON_HEIGHT + 2}>
              <Path
                d={getShapePath(shape, width, ICON_HEIGHT)}
                transform="translate(1 1)"
                fill={shape === value ? colors.text : 'none'}
                stroke={colors.text}
                strokeWidth={1.5}
                strokeLinejoin="round"
              />
            </Svg>
            <CompactText variant="micro" maxFontSizeMultiplier={1}>
              {t(`editor.shapes.${shape}`)}
            </CompactText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 3, paddingHorizontal: spacing.md },
  tile: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 2,
    borderColor: colors.tile,
    borderRadius: radii.sm,
    backgroundColor: colors.tile,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.screen },
});
