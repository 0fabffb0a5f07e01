import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { FieldLayout, fieldStyles } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import type { Country } from '../../services/api/generatedApi';
import { colors, spacing } from '../../theme/tokens';
import { ChoiceSheet } from './ChoiceSheet';

interface CountryFieldProps {
  countries: Country[];
  country: Country | undefined;
  onSelect: (countryCode: string) => void;
}

export function CountryField({ countries, country, onSelect }: CountryFieldProps) {
  const { t } = useTranslation();
  const [isListVisible, setIsListVisible] = useState(false);
  const choices = useMemo(() => {
    const aliases: Record<string, string> = t('checkout.address.countryAliases', {
      returnObjects: true,
    });
    return countries.map(({ code, name, shippingAvailable }) => ({
      value: code,
      label: name,
      aliases: aliases[code]?.split(', '),
      description: shippingAvailable ? undefined : t('checkout.address.shippingUnavailable'),
    }));
  }, [countries, t]);

  const name = country?.name ?? t('checkout.address.chooseCountry');
  const error =
    country && !country.shippingAvailable ? t('checkout.address.shippingUnavailable') : undefined;
  return (
    <FieldLayout label={t('checkout.address.country')} error={error}>
      <Touchable
        aria-label={t('checkout.address.countryButton', { name })}
        testID="checkout-button-country"
        onPress={() => setIsListVisible(true)}
        style={[fieldStyles.box, !!error && fieldStyles.invalid]}
      >
        <Text color={country ? colors.text : colors.hint} style={styles.name}>
          {name}
        </Text>
        <Icon glyph={ChevronDown} />
      </Touchable>
      <ChoiceSheet
        visible={isListVisible}
        title={t('checkout.address.country')}
        choices={choices}
        selectedValue={country?.code}
        onSelect={onSelect}
        onClose={() => setIsListVisible(false)}
      />
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, paddingVertical: spacing.sm },
});
