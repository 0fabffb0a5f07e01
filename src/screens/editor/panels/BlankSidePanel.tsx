import Shirt from 'lucide-react-native/icons/shirt';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SideName } from '../../../artwork/types';
import { Icon } from '../../../components/Icon';
import { colors, radii, spacing } from '../../../theme/tokens';
import { CompactText } from '../CompactText';

export function BlankSidePanel({ sideName }: { sideName: SideName }) {
  const { t } = useTranslation();
  return (
    <View style={styles.panel}>
      <View style={styles.iconCircle}>
        <Icon glyph={Shirt} size={28} strokeWidth={1.25} />
      </View>
      <CompactText role="heading" variant="subheading">
        {t(`editor.empty.${sideName}`)}
      </CompactText>
      <CompactText variant="small" color={colors.hint} align="center" numberOfLines={2}>
        {t('editor.empty.message')}
      </CompactText>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.md },
  iconCircle: {
    marginBottom: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.tile,
  },
});
