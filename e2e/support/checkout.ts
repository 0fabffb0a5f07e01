import { expect, type Page } from '@playwright/test';
import path from 'node:path';
import type {
  DesignDetail,
  OrderDetail,
  OrderInput,
  OrderPage,
  OrderSummary,
} from '../../src/services/api/generatedApi';
import type { TestUser } from './api';
import { fillField, openApp, openTab, pressButton } from './app';
import { DATA_DIRECTORY } from './environment';

export const TEST_CARDS = {
  accepted: '4242 4242 4242 4242',
  declined: '4000 0000 0000 0002',
  timeout: '4000 0000 0000 0119',
};

const ADDRESS = {
  name: 'Maya Torres',
  line1: '418 Alder Row',
  line2: '3B',
  city: 'Portland',
  region: 'Oregon',
  postcode: '97205',
  countryCode: 'US',
};

export async function openCheckout(
  page: Page,
  buyer: TestUser,
  design: DesignDetail,
): Promise<void> {
  await openApp(page, buyer, `/d/${design.id}`);
  await pressButton(page, /^Order/);
}

export async function openOrderRow(page: Page, order: OrderSummary): Promise<void> {
  await pressButton(page, new RegExp(`order ${order.number},`));
}

export async function openOrder(page: Page, buyer: TestUser, order: OrderSummary): Promise<void> {
  await openApp(page, buyer);
  await openTab(page, 'Orders');
  await openOrderRow(page, order);
}

export async function chooseSize(page: Page, size: string, quantity = 1): Promise<void> {
  await page.getByRole('radio', { name: size, exact: true }).click();
  for (let count = 1; count < quantity; count++) {
    await pressButton(page, 'Increase quantity');
  }
}

export async function chooseCountry(page: Page, name: string): Promise<void> {
  await pressButton(page, /^Country:/);
  await fillField(page, 'Search', name);
  await page.getByRole('radio', { name, exact: true }).click();
}

/** Types an address in the United States, which the browser's locale preselects. */
export async function fillAddress(page: Page): Promise<void> {
  await fillField(page, 'Full name', ADDRESS.name);
  await fillField(page, 'Street address', ADDRESS.line1);
  await fillField(page, 'Apt (optional)', ADDRESS.line2);
  await fillField(page, 'City', ADDRESS.city);
  await fillField(page, 'State', ADDRESS.region);
  await fillField(page, 'ZIP code', ADDRESS.postcode);
}

export async function payWithCard(page: Page, cardNumber = TEST_CARDS.accepted): Promise<void> {
  await fillField(page, 'Card number', cardNumber);
  await fillField(page, 'Expiry date', `08/${new Date().getFullYear() + 2}`);
  await page.getByLabel('Security code').fill('123');
  await page.getByTestId('checkout-button-pay').click();
}

/** Goes from the size step to the press on Pay. */
export async function completeCheckout(
  page: Page,
  { size = 'M', quantity = 1, cardNumber = TEST_CARDS.accepted } = {},
): Promise<void> {
  await chooseSize(page, size, quantity);
  await pressButton(page, 'Continue');
  await fillAddress(page);
  await pressButton(page, 'Continue to payment');
  await payWithCard(page, cardNumber);
}

/** Waits until the order detail screen shows the status `label`. */
export async function expectOrderStatus(page: Page, label: string): Promise<void> {
  await expect(page.getByTestId('order-badge-status')).toHaveText(label, { timeout: 90_000 });
}

export async function listOrders(buyer: TestUser): Promise<OrderSummary[]> {
  return (await buyer.client.get<OrderPage>('/orders')).data.items;
}

/** Places an order through the API, and pays for it if `cardNumber` is given. */
export async function createOrder(
  buyer: TestUser,
  design: DesignDetail,
  { cardNumber, ...overrides }: Partial<OrderInput> & { cardNumber?: string } = {},
): Promise<OrderDetail> {
  const { data: order } = await buyer.client.post<OrderDetail>('/orders', {
    designId: design.id,
    expectedDesignUpdatedAt: design.updatedAt,
    size: 'M',
    quantity: 2,
    shippingAddress: ADDRESS,
    ...overrides,
  });
  if (cardNumber) {
    const card = { number: cardNumber, expiryMonth: 8, expiryYear: 2099, cvc: '123' };
    await buyer.client.post(
      `/orders/${order.id}/payment`,
      { card, expectedTotal: order.total },
      { validateStatus: status => status === (cardNumber === TEST_CARDS.declined ? 402 : 200) },
    );
  }
  return order;
}

/** Returns where the worker writes the print file. */
export function getPrintFilePath(orderId: string, side: 'front' | 'back'): string {
  return path.join(DATA_DIRECTORY, 'media/print-files', orderId, `${side}.png`);
}
