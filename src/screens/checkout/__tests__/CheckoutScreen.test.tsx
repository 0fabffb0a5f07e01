import { addListener } from '@reduxjs/toolkit';
import { fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { createHttpError } from '../../../testing/draftFixtures';
import { installFakeWebSocket } from '../../../testing/fakeWebSocket';
import { createBuyerStore, ORDER } from '../../../testing/orderFixtures';
import { renderScreen } from '../../../testing/renderScreen';
import { CheckoutScreen } from '../CheckoutScreen';

const CHECKOUT = {
  design: ORDER.designSnapshot,
  sizeChart: [{ size: 'M', chestCm: 50.8, lengthCm: 72 }],
  unitPrice: 2400,
  currency: 'USD',
  maxQuantity: 20,
  countries: [{ code: 'IE', name: 'Ireland', shippingAvailable: true }],
  lastAddress: ORDER.shippingAddress,
  paymentsAvailable: true,
};

function renderCheckout(handlers = {}, params = {}) {
  const store = createBuyerStore({
    'get /designs/design/checkout': () => CHECKOUT,
    'get /countries/IE/address-rules': () => ({ city: { label: 'city', required: true } }),
    'post /orders/quote': () => ORDER,
    'get /orders/order': () => ORDER,
    ...handlers,
  });
  return renderScreen(<CheckoutScreen route={{ params: { designId: 'design', ...params } }} />, {
    store,
  });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function submitAddress() {
  fireEvent.press(await screen.findByRole('radio', { name: 'M' }));
  await pressButton('Continue');
  await screen.findByText('Total (USD)');
  await pressButton('Continue to payment');
}

async function submitCard(number = '4000000000000002') {
  fireEvent.changeText(await screen.findByLabelText('Card number'), number);
  fireEvent.changeText(screen.getByLabelText('Expiry date'), `12/${new Date().getFullYear()}`);
  fireEvent.changeText(screen.getByLabelText('Security code'), '123');
  await pressButton('Pay $60.00');
}

beforeEach(() => {
  jest.useFakeTimers();
  installFakeWebSocket();
});

test('continuing without a size asks for one', async () => {
  renderCheckout();

  await pressButton('Continue');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a size.');
});

test('the size guide converts to inches', async () => {
  renderCheckout();

  await pressButton('Size guide');
  fireEvent.press(await screen.findByRole('radio', { name: 'Inches' }));

  expect(await screen.findByLabelText('M: chest 20 in, length 28.3 in')).toBeTruthy();
});

test('a retry after a lost response repeats the idempotency key of the order', async () => {
  const createOrder = jest.fn().mockRejectedValueOnce(new AxiosError()).mockResolvedValue(ORDER);
  renderCheckout({ 'post /orders': createOrder });
  await submitAddress();
  await screen.findByText(/We can't reach Inkloom/);

  await pressButton('Continue to payment');
  await screen.findByLabelText('Card number');

  const [firstKey, secondKey] = createOrder.mock.calls.map(
    ([, headers]) => headers['Idempotency-Key'],
  );
  expect(firstKey).toBeTruthy();
  expect(secondKey).toBe(firstKey);
});

test('a design that was edited during checkout is shown again', async () => {
  const editedCheckout = { ...CHECKOUT, design: { ...CHECKOUT.design, title: 'Lake Club' } };
  renderCheckout({
    'get /designs/design/checkout': jest.fn(() => editedCheckout).mockReturnValueOnce(CHECKOUT),
    'post /orders': () => Promise.reject(createHttpError(409, 'design_changed')),
  });

  await submitAddress();

  expect(await screen.findByText('Lake Club')).toBeTruthy();
});

test('a mistyped card number is reported before it is submitted', async () => {
  renderCheckout({}, { orderId: 'order' });

  fireEvent.changeText(await screen.findByLabelText('Card number'), '5555555555554445');

  expect(await screen.findByText('Check the card number.')).toBeTruthy();
});

test('the card reaches the server and no Redux action', async () => {
  const payOrder = jest.fn().mockRejectedValue(createHttpError(402, 'card_declined'));
  const { store } = renderCheckout(
    { 'post /orders/order/payment': payOrder },
    { orderId: 'order' },
  );
  const actions = [];
  store.dispatch(
    addListener({ predicate: () => true, effect: action => void actions.push(action) }),
  );

  await submitCard();
  await screen.findByText('Your card was declined');

  expect(payOrder.mock.calls[0][0].card.number).toBe('4000000000000002');
  expect(JSON.stringify([actions, store.getState()])).not.toMatch(/4000 ?0000/);
});

test('a total that changed on the server is shown before the next attempt', async () => {
  let order = ORDER;
  const payOrder = jest.fn(() => {
    order = { ...ORDER, total: 8600 };
    throw createHttpError(409, 'total_changed');
  });
  renderCheckout(
    { 'get /orders/order': () => order, 'post /orders/order/payment': payOrder },
    { orderId: 'order' },
  );

  await submitCard();

  expect(await screen.findByRole('button', { name: 'Pay $86.00' })).toBeTruthy();
  expect(payOrder.mock.calls[0][0].expectedTotal).toBe(6000);
});

test('a payment without a response is not reported as a failure', async () => {
  renderCheckout(
    { 'post /orders/order/payment': () => Promise.reject(new AxiosError()) },
    { orderId: 'order' },
  );

  await submitCard();

  expect(await screen.findByText("We couldn't confirm your payment")).toBeTruthy();
});

test('no card is requested when the server has no gateway', async () => {
  renderCheckout(
    { 'get /designs/design/checkout': () => ({ ...CHECKOUT, paymentsAvailable: false }) },
    { orderId: 'order' },
  );

  expect(await screen.findByText('Payments are not available')).toBeTruthy();
  expect(screen.queryByLabelText('Card number')).toBeNull();
});
