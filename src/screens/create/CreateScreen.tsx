import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { spacing } from '../../theme/tokens';
import { DraftSection } from './DraftSection';
import { SourceSection } from './SourceSection';
import { TemplateSection } from './TemplateSection';

export function CreateScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Create')} />
      <ScrollView>
        <DraftSection />
        <View style={styles.sections}>
          <SourceSection />
          <TemplateSection />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sm, paddingBottom: spacing.md },
});
