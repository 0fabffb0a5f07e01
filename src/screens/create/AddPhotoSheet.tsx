import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../theme/tokens';
import { SourceCard } from './SourceCard';
import { usePhotoSources } from './usePhotoSources';

/** Adds a photo to the draft that is open in the editor. */
export function AddPhotoSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation();
  const { camera, album, library } = usePhotoSources('openDraft', onClose);
  return (
    <Sheet visible={visible} title={t('create.photo.add')} onClose={onClose}>
      <ScrollView bounces={false} contentContainerStyle={styles.list}>
        <SourceCard {...camera} />
        <SourceCard {...album} />
        <SourceCard {...library} />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
