import Type from 'lucide-react-native/icons/type';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { spacing } from '../../theme/tokens';
import { SectionHeading } from './SectionHeading';
import { SourceCard, type SourceCardProps } from './SourceCard';
import { usePhotoSources } from './usePhotoSources';

export function SourceSection() {
  const { t } = useTranslation();
  const { fonts } = useCatalogue();
  const requireSignIn = useRequireSignIn();
  const { startTextDesign } = useOpenEditor();
  const { camera, album, library } = usePhotoSources('newDraft');
  const text: SourceCardProps = {
    icon: Type,
    label: t('create.sources.text'),
    description: t('create.sources.textHint', { count: fonts.length }),
    testID: 'create-source-text',
    onPress: startTextDesign,
  };
  return (
    <View>
      <SectionHeading title={t('create.sources.heading')} />
      <View style={styles.inset}>
        <View style={styles.grid}>
          {[camera, album, text, library].map(source => (
            <View key={source.testID} style={styles.cell}>
              <SourceCard {...source} onPress={() => requireSignIn(source.onPress)} />
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Yoga resolves a cell's `minWidth` against the grid's parent, so the padding belongs there.
  inset: { paddingHorizontal: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  // With large text a cell outgrows its half and takes a whole row.
  cell: { flexGrow: 1, minWidth: '49.9%', maxWidth: '100%', paddingHorizontal: spacing.xs },
});
