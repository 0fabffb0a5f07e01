import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { RadioRow } from '../../components/OptionRows';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../theme/tokens';
import { searchChoices, type Choice } from './searchChoices';

interface ChoiceSheetProps {
  visible: boolean;
  title: string;
  choices: Choice[];
  selectedValue: string | undefined;
  onSelect: (value: string) => void;
  onClose: () => void;
}

/** One choice from a long, searchable list. */
export function ChoiceSheet(props: ChoiceSheetProps) {
  return (
    <Sheet fullHeight visible={props.visible} title={props.title} onClose={props.onClose}>
      <ChoiceList {...props} />
    </Sheet>
  );
}

function ChoiceList({ title, choices, selectedValue, onSelect, onClose }: ChoiceSheetProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  function selectChoice({ value }: Choice): void {
    Keyboard.dismiss();
    onSelect(value);
    onClose();
  }

  return (
    <>
      <SearchField
        label={t('checkout.address.search')}
        value={query}
        testID="checkout-input-search"
        onChangeText={setQuery}
        style={styles.search}
      />
      <View role="radiogroup" aria-label={title} style={styles.list}>
        <FlashList
          // A new list for each query starts at its best match.
          key={query}
          data={searchChoices(choices, query)}
          keyExtractor={choice => choice.value}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.rows}
          renderItem={({ item }) => (
            <RadioRow
              label={item.label}
              description={item.description}
              checked={item.value === selectedValue}
              testID={`checkout-choice-${item.value}`}
              onPress={() => selectChoice(item)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              title={t('checkout.address.noMatchTitle')}
              message={t('checkout.address.noMatchMessage')}
            />
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  list: { flex: 1 },
  rows: { paddingHorizontal: spacing.lg },
});
