import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { useCatalogue } from '../../hooks/useCatalogue';
import { spacing } from '../../theme/tokens';
import { SectionHeading } from './SectionHeading';
import { TemplateCard } from './TemplateCard';

const ROW_LENGTH = 6;

export function TemplateSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { templates } = useCatalogue();
  // At this width the third card is cut off on every phone, which shows that the rows scroll.
  const cardWidth = useSafeAreaFrame().width / 3;
  if (templates.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeading
        title={t('create.templates.heading')}
        trailing={
          <Button
            variant="link"
            size="small"
            label={t('create.templates.seeAll')}
            aria-label={t('create.templates.seeAllLabel')}
            testID="create-button-templates"
            onPress={() => navigation.navigate('Templates')}
          />
        }
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.rows}
      >
        {[0, ROW_LENGTH].map(startIndex => (
          <View key={startIndex} style={styles.row}>
            {templates.slice(startIndex, startIndex + ROW_LENGTH).map(template => (
              <TemplateCard key={template.id} template={template} style={{ width: cardWidth }} />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { flexDirection: 'column', gap: spacing.md, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', gap: spacing.sm },
});
