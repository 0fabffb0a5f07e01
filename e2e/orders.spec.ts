import { createDesign, createUser, getCatalogue, type TestUser } from './support/api';
import type { DesignDetail } from '../src/services/api/generatedApi';
import { fillField, openApp, openTab, pressButton } from './support/app';
import {
  chooseCountry,
  chooseSize,
  completeCheckout,
  createOrder,
  expectOrderStatus,
  fillAddress,
  listOrders,
  openCheckout,
  openOrder,
  payWithCard,
  TEST_CARDS,
} from './support/checkout';
import { expect, test } from './support/fixtures';
import { runOperatorCommand } from './support/server';

const US_SHIPPING_FOR_TWO = 650;
const AU_SHIPPING_FOR_THREE = 1700;

let design: DesignDetail;
let basePrice: number;
let buyer: TestUser;

const formatDollars = (cents: number) => `$${(cents / 100).toFixed(2)}`;

test.beforeAll(async () => {
  design = await createDesign(await createUser(), { title: 'Harbour Swimmers' });
  basePrice = (await getCatalogue()).styles.find(style => style.id === design.styleId)!.basePrice;
});

test.beforeEach(async () => {
  buyer = await createUser();
});

test('acceptance 10: two shirts in size M cost twice the base price plus shipping', async ({
  page,
}) => {
  const expectedTotal = 2 * basePrice + US_SHIPPING_FOR_TWO;
  await openCheckout(page, buyer, design);

  await completeCheckout(page, { size: 'M', quantity: 2 });

  await expectOrderStatus(page, 'Paid');
  await expect(page.getByTestId('order-text-total')).toHaveText(formatDollars(expectedTotal));
  expect(await listOrders(buyer)).toMatchObject([
    { status: 'paid', size: 'M', quantity: 2, total: expectedTotal },
  ]);
});

test('acceptance 11: a declined card fails the payment and offers a retry', async ({ page }) => {
  await openCheckout(page, buyer, design);

  await completeCheckout(page, { cardNumber: TEST_CARDS.declined });

  await expect(page.getByText('Your card was declined')).toBeVisible();
  await expect(page.getByLabel('Card number')).toHaveValue(TEST_CARDS.declined);
  expect(await listOrders(buyer)).toMatchObject([{ status: 'payment_failed' }]);
  await fillField(page, 'Card number', TEST_CARDS.accepted);
  await pressButton(page, /^Try again/);
  await expectOrderStatus(page, 'Paid');
});

test('acceptance 12: deleting a design blocks new orders and keeps the snapshot', async ({
  page,
}) => {
  const designer = await createUser();
  const deletedDesign = await createDesign(designer, { title: 'Last Season' });
  const order = await createOrder(buyer, deletedDesign, { cardNumber: TEST_CARDS.accepted });

  await designer.client.delete(`/designs/${deletedDesign.id}`);

  await openOrder(page, buyer, order);
  await pressButton(page, 'View both sides');
  const preview = page.getByRole('img', { name: 'Last Season, Front' }).locator('img');
  await expect(preview).not.toHaveJSProperty('naturalWidth', 0);
  await pressButton(page, 'Close');
  await pressButton(page, 'Order again');
  await expect(page.getByText('This design is no longer available.')).toBeVisible();
});

test('a declined order changed from Orders is charged the new total that was shown', async ({
  page,
}) => {
  const expectedTotal = 3 * basePrice + AU_SHIPPING_FOR_THREE;
  await createOrder(buyer, design, { quantity: 1, cardNumber: TEST_CARDS.declined });
  await openApp(page, buyer);
  await openTab(page, 'Orders');

  await pressButton(page, 'Try again');
  await pressButton(page, 'Edit size and quantity');
  await chooseSize(page, 'M', 3);
  await pressButton(page, 'Continue');
  await chooseCountry(page, 'Australia');
  await fillField(page, 'Suburb', 'Sydney');
  await fillField(page, 'State', 'nsw');
  await fillField(page, 'Postcode', '2000');
  await pressButton(page, 'Continue to payment');
  await expect(page.getByTestId('checkout-button-pay')).toContainText(formatDollars(expectedTotal));
  await payWithCard(page);

  await expectOrderStatus(page, 'Paid');
  expect(await listOrders(buyer)).toMatchObject([{ total: expectedTotal }]);
});

test('a slow gateway leaves the order pending until it resolves by itself', async ({ page }) => {
  await openCheckout(page, buyer, design);

  await completeCheckout(page, { cardNumber: TEST_CARDS.timeout });

  await expect(page.getByText("We're still confirming your payment")).toBeVisible();
  await expectOrderStatus(page, 'Paid');
});

test("the operator's changes appear live, also after the socket drops", async ({ page }) => {
  const order = await createOrder(buyer, design, { cardNumber: TEST_CARDS.accepted });
  let dropSocket = async () => {};
  await page.routeWebSocket('**/ws/orders', socket => {
    socket.connectToServer();
    dropSocket = () => socket.close();
  });
  await openOrder(page, buyer, order);
  await expectOrderStatus(page, 'Paid');

  await runOperatorCommand('orders', 'set-status', order.id, 'in_production');
  await expectOrderStatus(page, 'In production');
  await dropSocket();
  await runOperatorCommand('orders', 'set-status', order.id, 'shipped', '--tracking-number=IL4827');

  await expectOrderStatus(page, 'Shipped');
  await expect(page.getByText('IL4827')).toBeVisible();
});

test('going back keeps the typed address and asks before discarding it', async ({ page }) => {
  await openCheckout(page, buyer, design);
  await chooseSize(page, 'L');
  await pressButton(page, 'Continue');
  await fillAddress(page);

  await pressButton(page, 'Back');
  await expect(page.getByRole('radio', { name: 'L', exact: true })).toBeChecked();
  await pressButton(page, 'Back');
  await pressButton(page, 'Stay');
  await pressButton(page, 'Continue');

  await expect(page.getByLabel('Street address')).toHaveValue('418 Alder Row');
});

test('Order again repeats the size, quantity and address', async ({ page }) => {
  const order = await createOrder(buyer, design, {
    size: 'XL',
    quantity: 3,
    cardNumber: TEST_CARDS.accepted,
  });
  await openOrder(page, buyer, order);

  await pressButton(page, 'Order again');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Continue to payment');
  await payWithCard(page);

  await expect(page.getByRole('heading', { name: /^Thank you/ })).toBeVisible();
  const expected = {
    status: 'paid',
    size: 'XL',
    quantity: 3,
    shippingAddress: order.shippingAddress,
  };
  expect(await listOrders(buyer)).toMatchObject([expected, expected]);
});

test('the card number is not persisted', async ({ page, context }) => {
  await openOrder(page, buyer, await createOrder(buyer, design));

  await pressButton(page, 'Pay now');
  await payWithCard(page, TEST_CARDS.declined);

  await expect(page.getByText('Your card was declined')).toBeVisible();
  const storage = JSON.stringify(await context.storageState());
  expect(storage).toContain(buyer.user.id);
  expect(storage).not.toMatch(/4000 ?0000 ?0000 ?0002/);
});
