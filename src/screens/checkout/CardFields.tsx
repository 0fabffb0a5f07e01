import cardValidator from 'card-validator';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PixelRatio } from 'react-native';
import { FormTextField } from '../../components/FormTextField';
import { Text } from '../../components/Text';
import { colors, COMPACT_FONT_SCALE } from '../../theme/tokens';
import type { CardValues } from './cardForm';
import { formatCardNumber, formatCvc, formatExpiry } from './cardFormat';
import { FieldRow, fieldRowStyles } from './FieldRow';

interface CardFieldsProps {
  form: UseFormReturn<CardValues>;
  readOnly: boolean;
}

export function CardFields({ form, readOnly }: CardFieldsProps) {
  const { t } = useTranslation();
  const number = useWatch({ control: form.control, name: 'number' });
  const { card, isPotentiallyValid } = cardValidator.number(number);
  const hasSpaceForBrand = PixelRatio.getFontScale() <= 1;
  const sharedProps = { control: form.control, readOnly, inputMode: 'numeric' } as const;

  function focusIfEmpty(name: keyof CardValues): void {
    if (!form.getValues(name)) {
      form.setFocus(name);
    }
  }

  return (
    <>
      <FormTextField
        {...sharedProps}
        {...(!isPotentiallyValid && { error: t('checkout.payment.numberInvalid') })}
        name="number"
        label={t('checkout.payment.number')}
        icon={CreditCard}
        autoComplete="cc-number"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        testID="checkout-input-number"
        formatText={formatCardNumber}
        onChange={({ nativeEvent: { text } }) => {
          if (cardValidator.number(formatCardNumber(text)).isValid) {
            focusIfEmpty('expiry');
          }
        }}
        trailing={
          card &&
          hasSpaceForBrand && (
            <Text variant="micro" color={colors.hint}>
              {card.niceType}
            </Text>
          )
        }
      />
      <FieldRow>
        <FormTextField
          {...sharedProps}
          name="expiry"
          label={t('checkout.payment.expiry')}
          placeholder={t('checkout.payment.expiryPlaceholder')}
          autoComplete="cc-exp"
          testID="checkout-input-expiry"
          formatText={formatExpiry}
          onChange={({ nativeEvent: { text } }) => {
            if (cardValidator.expirationDate(formatExpiry(text)).isValid) {
              focusIfEmpty('cvc');
            }
          }}
          style={fieldRowStyles.narrow}
        />
        <FormTextField
          {...sharedProps}
          secureTextEntry
          name="cvc"
          label={t('checkout.payment.cvc')}
          autoComplete="cc-csc"
          testID="checkout-input-cvc"
          formatText={formatCvc}
          style={fieldRowStyles.narrow}
        />
      </FieldRow>
    </>
  );
}
