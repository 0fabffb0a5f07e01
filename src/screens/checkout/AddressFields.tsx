import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import type { AddressRules, FieldRule } from '../../services/api/generatedApi';
import { spacing } from '../../theme/tokens';
import { ChoiceSheet } from './ChoiceSheet';
import { FieldRow, fieldRowStyles } from './FieldRow';
import type { AddressValues } from './useAddressForm';

type FieldName = keyof AddressValues;

interface AddressFieldsProps {
  form: UseFormReturn<AddressValues>;
  rules: AddressRules;
  onSubmit: () => void;
}

export function AddressFields({ form, rules, onSubmit }: AddressFieldsProps) {
  const { t } = useTranslation();
  const [isRegionListVisible, setIsRegionListVisible] = useState(false);
  const region = useWatch({ control: form.control, name: 'region' });
  const fieldAfterRegion = rules.postcode ? 'postcode' : undefined;

  function getLabel(rule: FieldRule): string {
    const label = t(`checkout.address.labels.${rule.label}`);
    return rule.required ? label : t('checkout.address.optional', { label });
  }

  function getFieldProps(name: FieldName, nextName?: FieldName) {
    return {
      name,
      control: form.control,
      testID: `checkout-input-${name}`,
      autoCapitalize: 'words',
      autoCorrect: false,
      enterKeyHint: nextName ? 'next' : 'done',
      submitBehavior: 'submit',
      onSubmitEditing: nextName ? () => form.setFocus(nextName) : onSubmit,
    } as const;
  }

  // React Native maps `address-line1` and `address-line2` to Android's region and locality hints,
  // so each platform gets its own hint.
  return (
    <>
      <FormTextField
        {...getFieldProps('name', 'line1')}
        label={t('checkout.address.name')}
        autoComplete="name"
      />
      <FieldRow>
        <FormTextField
          {...getFieldProps('line1', 'line2')}
          label={t('checkout.address.line1')}
          autoComplete="street-address"
          textContentType="streetAddressLine1"
          style={fieldRowStyles.wide}
        />
        <FormTextField
          {...getFieldProps('line2', 'city')}
          label={t('checkout.address.line2')}
          autoComplete={Platform.select({ android: 'postal-address-extended' })}
          textContentType="streetAddressLine2"
          style={fieldRowStyles.narrow}
        />
      </FieldRow>
      <FormTextField
        {...getFieldProps('city', rules.region ? 'region' : fieldAfterRegion)}
        label={getLabel(rules.city)}
        autoComplete={Platform.select({ android: 'postal-address-locality' })}
        textContentType="addressCity"
      />
      {(rules.region || rules.postcode) && (
        <FieldRow>
          {rules.region && (
            <FormTextField
              {...getFieldProps('region', fieldAfterRegion)}
              label={getLabel(rules.region)}
              autoComplete={Platform.select({ android: 'postal-address-region' })}
              textContentType="addressState"
              trailing={
                rules.region.choices.length > 0 && (
                  <IconButton
                    icon={ChevronDown}
                    variant="plain"
                    label={t('checkout.address.chooseRegion', { label: getLabel(rules.region) })}
                    onPress={() => setIsRegionListVisible(true)}
                    style={styles.listButton}
                  />
                )
              }
              style={fieldRowStyles.wide}
            />
          )}
          {rules.postcode && (
            <FormTextField
              {...getFieldProps('postcode')}
              label={getLabel(rules.postcode)}
              autoCapitalize="characters"
              autoComplete="postal-code"
              inputMode={rules.postcode.numeric ? 'numeric' : 'text'}
              style={fieldRowStyles.narrow}
            />
          )}
        </FieldRow>
      )}
      {rules.region && (
        <ChoiceSheet
          visible={isRegionListVisible}
          title={t(`checkout.address.labels.${rules.region.label}`)}
          choices={rules.region.choices.map(name => ({ value: name, label: name }))}
          selectedValue={region}
          onSelect={name =>
            form.setValue('region', name, { shouldDirty: true, shouldValidate: true })
          }
          onClose={() => setIsRegionListVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  listButton: { marginHorizontal: -spacing.md + 2 },
});
