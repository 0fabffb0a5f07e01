import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from '../../components/Divider';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useCatalogue } from '../../hooks/useCatalogue';
import { colors, spacing } from '../../theme/tokens';
import { CreditRow } from './CreditRow';
import { CREDIT_SECTIONS, listCredits, type Credit, type CreditSection } from './credits';
import { CreditSheet } from './CreditSheet';

export function CreditsScreen() {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const paddingBottom = useBottomPadding();
  const [section, setSection] = useState<CreditSection>('photos');
  // The credit outlives `visible`, so that the sheet keeps its content while it closes.
  const [sheet, setSheet] = useState<{ credit: Credit; visible: boolean }>();
  const credits = useMemo(() => listCredits(catalogue, section), [catalogue, section]);

  return (
    <Screen testID="credits-screen">
      <Header title={t('library.credits.title')} />
      <SegmentedControl
        label={t('library.credits.section')}
        options={CREDIT_SECTIONS.map(value => ({
          value,
          label: t(`library.credits.${value}.label`),
        }))}
        value={section}
        onChange={setSection}
        style={styles.sections}
      />
      <FlashList
        key={section}
        data={credits}
        keyExtractor={credit => credit.id}
        contentContainerStyle={[styles.content, { paddingBottom }]}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Text variant="small" color={colors.textSecondary} style={styles.introduction}>
            {t(`library.credits.${section}.introduction`)}
          </Text>
        }
        renderItem={({ item }) => (
          <CreditRow credit={item} onPress={() => setSheet({ credit: item, visible: true })} />
        )}
      />
      {sheet && <CreditSheet {...sheet} onClose={() => setSheet({ ...sheet, visible: false })} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  content: { paddingHorizontal: spacing.lg },
  introduction: { paddingVertical: spacing.sm },
});
