import type { Page, Route } from '@playwright/test';
import type { DesignDetail } from '../../src/services/api/generatedApi';
import { createDesign, createUser, getCatalogue } from '../support/api';
import { fillField, openApp, openTab, pressButton } from '../support/app';
import {
  chooseCountry,
  chooseSize,
  createOrder,
  expectOrderStatus,
  fillAddress,
  openCheckout,
  openOrder,
  openOrderRow,
  payWithCard,
  TEST_CARDS,
} from '../support/checkout';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { captureScreen } from '../support/screens';
import { runOperatorCommand } from '../support/server';

const LONG_ADDRESS = {
  name: 'Wilhelmina Featherstonehaugh-Cholmondeley of the Lower Marshes',
  line1: 'The Old Harbourmaster’s Cottage, 1418 Llanfairpwllgwyngyll Road',
  line2: 'Second floor, the door behind the greenhouse',
  city: 'King Edward Point',
  postcode: 'SW1A 1AA',
  countryCode: 'GB',
};

let design: DesignDetail;
let longTitleDesign: DesignDetail;

test.describe.configure({ timeout: 420_000 });

test.beforeAll(async () => {
  const designer = await createUser();
  const twoSidedIndex = (await getCatalogue()).templates.findIndex(
    ({ title }) => title === 'Still Blooming',
  );
  design = await createDesign(designer, { title: 'Late Bloomer' }, twoSidedIndex);
  longTitleDesign = await createDesign(designer, {
    title: 'Westward Ho! Midwinter Open Water Swimming Championship 2027',
  });
});

async function captureWithText(page: Page, name: string, text: string | RegExp): Promise<void> {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}

/** Resolves with the next request to `url`, which stays unanswered until the caller ends it. */
function interceptRequest(page: Page, url: string): Promise<Route> {
  return new Promise(resolve => void page.route(url, resolve, { times: 1 }));
}

test('checkout steps', async ({ page, context }) => {
  await openCheckout(page, await createUser(), design);
  await pressButton(page, 'Continue');
  await captureWithText(page, 'order-size-missing', 'Choose a size.');
  await chooseSize(page, 'M', 2);
  await captureScreen(page, 'order-size');
  await pressButton(page, 'Size guide');
  await captureWithText(page, 'order-size-guide', 'Centimetres');
  await pressButton(page, 'Close');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue to payment');
  await captureWithText(page, 'order-address-missing', 'This is needed for delivery.');
  await pressButton(page, /^Country:/);
  await captureWithText(page, 'order-countries', 'Albania');
  await fillField(page, 'Search', 'Atlantis');
  await captureWithText(page, 'order-countries-empty', 'No matches');
  await fillField(page, 'Search', 'Antarctica');
  await page.getByRole('radio', { name: 'Antarctica' }).click();
  await captureWithText(
    page,
    'order-address-unsupported',
    'Shipping not available to this country',
  );
  await chooseCountry(page, 'United States');
  await fillAddress(page);
  await fillField(page, 'ZIP code', '02134');
  await pressButton(page, 'Continue to payment');
  await captureWithText(page, 'order-address-invalid', "This code isn't in Oregon.");
  await fillField(page, 'ZIP code', '97205');
  await captureWithText(page, 'order-address', 'Shipping to United States');

  await pressButton(page, 'Continue to payment');
  await captureWithText(page, 'order-payment', 'Card number');
  await context.setOffline(true);
  await payWithCard(page, TEST_CARDS.declined);
  await captureWithText(page, 'order-payment-offline', "You're offline");
  await context.setOffline(false);
  await payWithCard(page, TEST_CARDS.declined);
  await captureWithText(page, 'order-payment-declined', 'Your card was declined');
  await payWithCard(page, TEST_CARDS.timeout);
  await captureWithText(page, 'order-payment-confirming', "We're still confirming your payment");
});

test('checkout that is loading, failed or unavailable', async ({ page }) => {
  const checkoutUrl = `${API_URL}/designs/*/checkout`;
  const request = interceptRequest(page, checkoutUrl);
  await openCheckout(page, await createUser(), longTitleDesign);
  await captureScreen(page, 'order-loading');
  await (await request).abort();
  await captureWithText(page, 'order-error', "This didn't load");

  const retry = interceptRequest(page, checkoutUrl);
  await pressButton(page, 'Try again');
  const response = await (await retry).fetch();
  await (
    await retry
  ).fulfill({ response, json: { ...(await response.json()), paymentsAvailable: false } });
  await captureWithText(page, 'order-payments-unavailable', 'Payments are not available');
});

test('orders tab without orders', async ({ page }) => {
  const request = interceptRequest(page, `${API_URL}/orders`);
  await page.routeWebSocket('**/ws/orders', () => {});
  await openApp(page, await createUser());
  await openTab(page, 'Orders');
  await captureScreen(page, 'orders-loading');
  await (await request).abort();
  await captureWithText(page, 'orders-error', "This didn't load");
  await pressButton(page, 'Try again');
  await captureWithText(page, 'orders-empty', 'No orders yet');
});

test('orders tab of a guest', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Orders');
  await captureWithText(page, 'orders-guest', 'Follow your shirts to your door');
});

test('orders in each status', async ({ page, context }) => {
  const buyer = await createUser();
  const cardNumber = TEST_CARDS.accepted;
  const cancelledOrder = await createOrder(buyer, longTitleDesign, { quantity: 1, cardNumber });
  const shippedOrder = await createOrder(buyer, design, { cardNumber });
  const unpaidOrder = await createOrder(buyer, longTitleDesign, {
    size: '2XL',
    quantity: 20,
    shippingAddress: LONG_ADDRESS,
  });
  const declinedOrder = await createOrder(buyer, design, { cardNumber: TEST_CARDS.declined });
  await runOperatorCommand('orders', 'set-status', shippedOrder.id, 'in_production');
  await runOperatorCommand(
    'orders',
    'set-status',
    shippedOrder.id,
    'shipped',
    '--tracking-number=IL 4827 1930 55 US',
  );
  await openOrder(page, buyer, cancelledOrder);

  await captureWithText(page, 'order-detail-paid', /^Thank you/);
  await pressButton(page, 'Cancel order');
  await captureWithText(page, 'order-detail-cancel', 'Cancel this order?');
  await page.getByTestId('dialog-button-confirm').click();
  await expectOrderStatus(page, 'Cancelled');
  await captureWithText(page, 'order-detail-refunded', /^We've refunded/);
  await pressButton(page, 'Back');
  await captureScreen(page, 'orders');

  const request = interceptRequest(page, `${API_URL}/orders/${shippedOrder.id}`);
  await openOrderRow(page, shippedOrder);
  await captureScreen(page, 'order-detail-loading');
  await (await request).abort();
  await captureWithText(page, 'order-detail-error', "This didn't load");
  await pressButton(page, 'Try again');
  await captureWithText(page, 'order-detail', 'Your shirts are on the way');
  await pressButton(page, 'View both sides');
  await captureWithText(page, 'order-detail-sides', 'Front');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await openOrderRow(page, unpaidOrder);
  await captureWithText(page, 'order-detail-long', 'Pay to start printing');
  await pressButton(page, 'Back');
  await openOrderRow(page, declinedOrder);
  await captureWithText(page, 'order-detail-failed', "Your payment didn't go through");
  await pressButton(page, 'Hide order');
  await page.getByTestId('dialog-button-confirm').click();
  await expect(page.getByTestId('orders-row-order')).toHaveCount(3);
  await expect(page.getByText('Order hidden')).toBeHidden();
  await context.setOffline(true);
  await captureWithText(page, 'orders-offline', 'Statuses may be out of date.');
});

test('an order in production and delivered', async ({ page }) => {
  const buyer = await createUser();
  const order = await createOrder(buyer, design, { cardNumber: TEST_CARDS.accepted });
  await openOrder(page, buyer, order);

  await runOperatorCommand('orders', 'set-status', order.id, 'in_production');
  await expectOrderStatus(page, 'In production');
  await captureScreen(page, 'order-detail-production');
  await runOperatorCommand('orders', 'set-status', order.id, 'shipped', '--tracking-number=IL 52');
  await runOperatorCommand('orders', 'set-status', order.id, 'delivered');
  await expectOrderStatus(page, 'Delivered');
  await captureScreen(page, 'order-detail-delivered');
});

test('checkout of a design that was just deleted', async ({ page }) => {
  const designer = await createUser();
  const deletedDesign = await createDesign(designer);
  const request = interceptRequest(page, `${API_URL}/designs/*/checkout`);
  await openCheckout(page, await createUser(), deletedDesign);
  await designer.client.delete(`/designs/${deletedDesign.id}`);
  await (await request).continue();
  await captureWithText(page, 'order-unavailable', "This shirt can't be ordered");
});
