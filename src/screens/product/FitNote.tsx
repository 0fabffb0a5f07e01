import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { checkPrint } from '../../artwork/printCheck';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useCatalogue } from '../../hooks/useCatalogue';
import type { StyleColor } from '../../services/api/generatedApi';
import { colors, COMPACT_FONT_SCALE, spacing, tones } from '../../theme/tokens';
import type { Product } from './products';

/** The print check findings that depend on the shirt, most important first. */
const WARNING_KINDS = ['lowContrast', 'lowResolution', 'smallText'] as const;

/** Says how the design will print on `product` in `color`. */
export function FitNote({ product, color }: { product: Product; color: StyleColor }) {
  const { t } = useTranslation();
  const { filtersById } = useCatalogue();
  const findings = checkPrint(product.document, product.style, color, { filtersById });
  const warningKind = WARNING_KINDS.find(kind => findings.some(finding => finding.kind === kind));
  const note = t(`product.note.${warningKind ?? 'fitted'}`);
  useAnnouncement(warningKind && note);
  return (
    <View style={styles.note}>
      {warningKind && <Icon glyph={TriangleAlert} size={16} color={tones.warning.text} />}
      <Text
        variant="caption"
        color={warningKind ? tones.warning.text : colors.hint}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.text}
      >
        {note}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
  text: { flex: 1 },
});
