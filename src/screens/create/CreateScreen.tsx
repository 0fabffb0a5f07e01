import { useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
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
  const scrollRef = useRef<ScrollView>(null);
  const scrollToTop = useCallback(() => scrollRef.current?.scrollTo({ y: 0, animated: false }), []);
  useScrollToTop(scrollRef);
  return (
    <Screen>
      <TabHeader title={t('common.tabs.Create')} />
      <ScrollView ref={scrollRef}>
        <DraftSection key={accountId} onLatestDraftChange={scrollToTop} />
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
