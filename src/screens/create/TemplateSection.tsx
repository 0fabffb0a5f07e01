import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { useCatalogue } from '../../hooks/useCatalogue';
import { spacing } from '../../theme/tokens';
import { SectionHeading } from './SectionHeading';
import { TemplateCard } from './TemplateCard';

const FEATURED_TEMPLATE_COUNT = 8;

export function TemplateSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { templates } = useCatalogue();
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
        contentContainerStyle={styles.row}
      >
        {templates.slice(0, FEATURED_TEMPLATE_COUNT).map(template => (
          <TemplateCard key={template.id} template={template} style={styles.card} />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { width: 129 },
});
