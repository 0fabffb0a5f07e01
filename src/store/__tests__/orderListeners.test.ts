import { orderApi } from '../../services/api/orderApi';
import { installFakeWebSocket } from '../../testing/fakeWebSocket';
import { createBuyerStore, ORDER } from '../../testing/orderFixtures';
import { setOnline } from '../networkSlice';
import { closeAccount } from '../sessionSlice';

const { onFocus, onFocusLost } = orderApi.internalActions;

async function loadOrder() {
  const sockets = installFakeWebSocket();
  const getOrder = jest.fn(() => ORDER);
  const store = createBuyerStore({ 'get /orders/order': getOrder });
  await store.dispatch(orderApi.endpoints.getOrder.initiate({ orderId: ORDER.id }));
  return { sockets, store, getOrder };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('no socket is opened before an order is loaded', () => {
  const sockets = installFakeWebSocket();

  createBuyerStore({});

  expect(sockets).toEqual([]);
});

test('a socket message refetches the loaded order', async () => {
  const { sockets, getOrder } = await loadOrder();

  sockets[0].receiveMessage({ type: 'order' });
  await jest.advanceTimersByTimeAsync(0);

  expect(getOrder).toHaveBeenCalledTimes(2);
  expect(sockets).toHaveLength(1);
});

test.each([
  ['in the background', onFocusLost(), onFocus()],
  ['offline', setOnline(false), setOnline(true)],
])('the socket is closed only while the app is %s', async (_name, leaveAction, returnAction) => {
  const { sockets, store } = await loadOrder();

  store.dispatch(leaveAction);
  expect(sockets[0].close).toHaveBeenCalled();

  store.dispatch(returnAction);
  expect(sockets).toHaveLength(2);
});

test('signing out closes the socket', async () => {
  const { sockets, store } = await loadOrder();

  store.dispatch(closeAccount());

  expect(sockets[0].close).toHaveBeenCalled();
});
