import '../translations/i18n';
import { openAccount } from '../store/sessionSlice';
import { createStore } from '../store/store';
import { createFakeServices } from './fakeServices';
import { setHttpAdapter } from './httpAdapter';

export const ORDER = {
  id: 'order',
  number: 10001,
  designId: 'design',
  designSnapshot: {
    id: 'design',
    title: 'River Club',
    previewFrontUrl: '/front.webp',
    previewBackUrl: '/back.webp',
    thumbUrl: '/thumb.webp',
    updatedAt: '2027-01-01T10:00:00Z',
  },
  size: 'M',
  quantity: 2,
  shippingAddress: { name: 'Ana Silva', line1: '12 Mill Lane', city: 'Cork', countryCode: 'IE' },
  countryName: 'Ireland',
  unitPrice: 2400,
  subtotal: 4800,
  shipping: 1200,
  total: 6000,
  currency: 'USD',
  status: 'pending_payment',
  paymentPending: false,
  paymentRef: null,
  createdAt: '2027-01-04T10:12:00Z',
  timeline: [],
};

/** Returns a signed-in store whose requests go to `handlers`, which are keyed like `get /orders`. */
export function createBuyerStore(handlers) {
  const store = createStore(createFakeServices());
  store.dispatch(openAccount({ token: 'token', account: { id: 'ana' } }));
  setHttpAdapter(store, async ({ method, url, data, headers }) => ({
    data: await handlers[`${method} ${url}`](data && JSON.parse(data), headers),
  }));
  return store;
}
