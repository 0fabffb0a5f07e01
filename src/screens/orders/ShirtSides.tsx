import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ImageSkeleton } from '../../components/ImageSkeleton';
import { MockupTile } from '../../components/MockupTile';
import type { DesignPreview } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';

export function ShirtSides({ design }: { design: DesignPreview }) {
  const { t } = useTranslation();
  const sides = [
    { side: t('common.side.front'), url: design.previewFrontUrl },
    { side: t('common.side.back'), url: design.previewBackUrl },
  ];
  return (
    <View style={styles.row}>
      {sides.map(({ side, url }) => (
        <MockupTile
          key={side}
          url={url}
          label={t('orders.sideLabel', { title: design.title, side })}
          tag={{ label: side }}
          style={styles.tile}
        >
          <ImageSkeleton url={url} />
        </MockupTile>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1 },
});
