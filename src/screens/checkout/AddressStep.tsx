import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormLayout } from '../../components/FormLayout';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { toApiError } from '../../services/api/apiError';
import type { Checkout, ShippingAddress } from '../../services/api/generatedApi';
import { orderApi } from '../../services/api/orderApi';
import { PriceSummary } from '../orders/PriceSummary';
import { AddressFields } from './AddressFields';
import { CountryField } from './CountryField';
import type { AddressForm } from './useAddressForm';

interface AddressStepProps {
  checkout: Checkout;
  orderId?: string;
  quantity: number;
  address: AddressForm;
  onSubmit: (address: ShippingAddress) => Promise<void>;
}

/** Renames the server's `shippingAddress.city` and so on to the form's field names. */
function throwAddressError(cause: unknown): never {
  const error = toApiError(cause);
  const entries = Object.entries(error.fieldErrors ?? {}).map(([path, message]) => [
    path.replace('shippingAddress.', ''),
    message,
  ]);
  throw { ...error, fieldErrors: Object.fromEntries(entries) };
}

export function AddressStep({ checkout, orderId, quantity, address, onSubmit }: AddressStepProps) {
  const { t } = useTranslation();
  const requireSignIn = useRequireSignIn();
  const { form, country, rules, selectCountry } = address;
  const quoteQuery = orderApi.endpoints.getCurrentQuote.useQuery(
    country?.shippingAvailable
      ? { designId: checkout.design.id, orderId, quantity, countryCode: country.code }
      : skipToken,
  );
  const quote = quoteQuery.currentData;
  const { submitForm, isSubmitting, formError } = useFormSubmit(form, async values => {
    if (country?.shippingAvailable) {
      await onSubmit({ ...values, countryCode: country.code }).catch(throwAddressError);
    }
  });
  const submitAddress = () => requireSignIn(submitForm);

  const footer = (
    <>
      {formError && <Notice tone="error" title={formError.message} />}
      {form.formState.isSubmitted && !country && (
        <Notice tone="error" title={t('checkout.address.countryRequired')} />
      )}
      <Button
        label={t('checkout.address.continue')}
        loading={isSubmitting}
        disabled={country?.shippingAvailable === false}
        testID="checkout-button-address"
        onPress={submitAddress}
      />
    </>
  );
  return (
    <FormLayout footer={footer}>
      <CountryField countries={checkout.countries} country={country} onSelect={selectCountry} />
      <AddressFields form={form} rules={rules} onSubmit={submitAddress} />
      {country && quote && <PriceSummary quote={quote} countryName={country.name} />}
      {!quote && quoteQuery.isFetching && (
        <View accessible role="progressbar" aria-label={t('checkout.address.loadingPrice')}>
          <Skeleton style={styles.priceSkeleton} />
        </View>
      )}
      {!quote && quoteQuery.isError && !formError && (
        <Notice
          tone="warning"
          title={toApiError(quoteQuery.error).message}
          action={{ label: t('common.retry'), onPress: quoteQuery.refetch }}
        />
      )}
    </FormLayout>
  );
}

const styles = StyleSheet.create({
  priceSkeleton: { height: 124 },
});
