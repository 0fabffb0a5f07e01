import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { t } from 'i18next';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { AddressRules, Country, ShippingAddress } from '../../services/api/generatedApi';
import { orderApi } from '../../services/api/orderApi';

const MAX_LINE_LENGTH = 100;
const RULES_RETRY_INTERVAL_MS = 3_000;

/** Applies until the country's rules have loaded. */
const GENERIC_RULES: AddressRules = {
  city: { label: 'city', required: true },
  region: null,
  postcode: { label: 'postal', required: false, example: null, numeric: false },
};

export type AddressValues = Record<Exclude<keyof ShippingAddress, 'countryCode'>, string>;

export interface AddressForm {
  form: UseFormReturn<AddressValues>;
  country: Country | undefined;
  rules: AddressRules;
  selectCountry: (countryCode: string) => void;
  resetFields: (address: ShippingAddress) => void;
}

/** Checks presence and length. The server checks postcodes and regions, and normalises them. */
function createAddressSchema(rules: AddressRules) {
  const createLine = (required = false) =>
    z
      .string()
      .trim()
      .min(required ? 1 : 0, t('checkout.address.required'))
      .max(MAX_LINE_LENGTH, t('checkout.address.tooLong', { limit: MAX_LINE_LENGTH }));
  return z.object({
    name: createLine(true),
    line1: createLine(true),
    line2: createLine(),
    city: createLine(rules.city.required),
    region: createLine(rules.region?.required),
    postcode: createLine(rules.postcode?.required),
  });
}

function toAddressValues(address: ShippingAddress | null): AddressValues {
  return {
    name: address?.name ?? '',
    line1: address?.line1 ?? '',
    line2: address?.line2 ?? '',
    city: address?.city ?? '',
    region: address?.region ?? '',
    postcode: address?.postcode ?? '',
  };
}

function getDeviceCountryCode(): string | undefined {
  return /-([A-Z]{2})\b/.exec(new Intl.DateTimeFormat().resolvedOptions().locale)?.[1];
}

export function useAddressForm(
  initialAddress: ShippingAddress | null,
  countries: Country[],
): AddressForm {
  const [countryCode, setCountryCode] = useState(
    () => initialAddress?.countryCode ?? getDeviceCountryCode(),
  );
  const country = countries.find(({ code }) => code === countryCode);
  const rules = useAddressRules(country);
  const form = useForm({
    defaultValues: toAddressValues(initialAddress),
    resolver: zodResolver(createAddressSchema(rules)),
  });

  function selectCountry(nextCode: string): void {
    if (nextCode !== countryCode && rules.region?.choices.includes(form.getValues('region'))) {
      form.setValue('region', '');
    }
    form.clearErrors();
    setCountryCode(nextCode);
  }

  const resetFields = (address: ShippingAddress) => form.reset(toAddressValues(address));
  return { form, country, rules, selectCountry, resetFields };
}

/** A failed request is repeated, because the generic rules can omit a field that is required. */
function useAddressRules(country: Country | undefined): AddressRules {
  const { useQuery, useQueryState } = orderApi.endpoints.getAddressRules;
  const argument = country ? { countryCode: country.code } : skipToken;
  const { currentData } = useQueryState(argument);
  const { data, error } = useQuery(argument, {
    pollingInterval: currentData ? 0 : RULES_RETRY_INTERVAL_MS,
  });
  return (error ? currentData : data) ?? GENERIC_RULES;
}
