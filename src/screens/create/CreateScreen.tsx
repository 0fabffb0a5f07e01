import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { TabHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../store/hooks';
import { selectOpenAccountId } from '../../store/sessionSlice';
import { spacing } from '../../theme/tokens';
import { DraftSection } from './DraftSection';
import { SourceSection } from './SourceSection';
import { TemplateSection } from './TemplateSection';

export function CreateScreen() {
  const { t } = useTranslation();
  const accountId = useAppSelector(selectOpenAccountId);
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Create')} />
      <ScrollView>
        <DraftSection key={accountId} />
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
