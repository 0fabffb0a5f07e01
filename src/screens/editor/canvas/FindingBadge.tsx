import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { TransformResult } from '../../../artwork/frameTransform';
import { getLayerBounds } from '../../../artwork/geometry';
import type { PrintFinding } from '../../../artwork/printCheck';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { fixPrintFinding } from '../../../store/editorThunks';
import { useAppDispatch } from '../../../store/hooks';
import { radii, shadows, sizes, spacing, tones } from '../../../theme/tokens';
import { CompactText } from '../CompactText';
import type { Viewport } from './viewport';

/** Keeps the badge clear of the selection's handles. */
const FRAME_GAP = 10;

interface FindingBadgeProps {
  finding: PrintFinding;
  viewport: Viewport;
  transform: SharedValue<TransformResult | null>;
}

/** Returns the badge's top: below the layer, or above it if the canvas ends there. */
function getBadgeTop({ layer }: PrintFinding, viewport: Viewport): number {
  const { top, bottom } = getLayerBounds(layer);
  const below = viewport.y + bottom * viewport.scale + FRAME_GAP;
  const above = viewport.y + top * viewport.scale - FRAME_GAP - sizes.touchTarget;
  return below + sizes.touchTarget <= viewport.height ? below : Math.max(0, above);
}

/** The print check's warning for the selected layer. Pressing it applies the fix. */
export function FindingBadge({ finding, viewport, transform }: FindingBadgeProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const animatedStyle = useAnimatedStyle(() => ({ opacity: transform.get() ? 0 : 1 }));
  const color = tones.warning.text;
  const label = t(`editor.printCheck.${finding.kind}.badge`);
  useAnnouncement(label);
  const badge = (
    <View style={styles.badge}>
      <Icon glyph={TriangleAlert} size={15} color={color} strokeWidth={2} />
      <CompactText weight="medium" color={color}>
        {label}
      </CompactText>
      {finding.fix && (
        <CompactText weight="semiBold" color={color} style={styles.fix}>
          {t(`editor.printCheck.${finding.kind}.fix`)}
        </CompactText>
      )}
    </View>
  );
  return (
    <View style={[styles.row, { top: getBadgeTop(finding, viewport) }]}>
      <Animated.View style={animatedStyle}>
        {finding.fix ? (
          <Touchable onPress={() => dispatch(fixPrintFinding(finding))} style={styles.target}>
            {badge}
          </Touchable>
        ) : (
          <View style={styles.target}>{badge}</View>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
  target: { height: sizes.touchTarget, justifyContent: 'center' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.sm,
    backgroundColor: tones.warning.background,
    boxShadow: shadows.floating,
  },
  fix: { textDecorationLine: 'underline' },
});
