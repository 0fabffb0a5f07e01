import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DesignDocument } from '../../artwork/types';
import { DocumentThumbnail } from '../../components/DocumentThumbnail';
import { Text } from '../../components/Text';
import { useCatalogue } from '../../hooks/useCatalogue';
import { colors, radii, spacing } from '../../theme/tokens';
import { getCoverSide } from '../create/draftSummary';

export function SaveHeader({ document }: { document: DesignDocument }) {
  const { t } = useTranslation();
  const { stylesById, colorsById } = useCatalogue();
  const names = [stylesById.get(document.styleId)?.name, colorsById.get(document.colorId)?.name];
  return (
    <View style={styles.header}>
      <DocumentThumbnail
        document={document}
        sideName={getCoverSide(document)}
        zoom={0.9}
        style={styles.thumbnail}
      />
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          {t('save.heading')}
        </Text>
        <Text variant="small" color={colors.hint}>
          {names.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 56, aspectRatio: 1, borderRadius: radii.sm },
  text: { flex: 1 },
});
