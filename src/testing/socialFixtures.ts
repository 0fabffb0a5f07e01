import '../translations/i18n';
import { waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { socialApi } from '../services/api/socialApi';
import { openAccount } from '../store/sessionSlice';
import { createStore } from '../store/store';
import { createFakeServices } from './fakeServices';
import { setHttpAdapter } from './httpAdapter';

export function createDesignSummary(overrides = {}) {
  return {
    id: 'design-1',
    title: 'River Club',
    ownerId: 'maya',
    owner: { id: 'maya', displayName: 'Maya Torres', avatarUrl: null },
    visibility: 'public',
    allowRemix: true,
    coverSide: 'front',
    previewFrontUrl: '/previews/front.webp',
    previewBackUrl: '/previews/back.webp',
    liked: false,
    likeCount: 4,
    ...overrides,
  };
}

/** A signed-in store whose requests stay open until the test answers them. */
export function createSocialStore({ accountId = 'theo', services = createFakeServices() } = {}) {
  const store = createStore(services);
  const requestNames = [];
  const openRequests = new Map();
  setHttpAdapter(
    store,
    config =>
      new Promise((resolve, reject) => {
        const name = `${config.method.toUpperCase()} ${config.url}`;
        requestNames.push(name);
        openRequests.set(name, { resolve, reject });
      }),
  );
  store.dispatch(openAccount({ token: 'token', account: { id: accountId } }));

  async function takeRequest(name) {
    await waitFor(() => expect([...openRequests.keys()]).toContain(name));
    const request = openRequests.get(name);
    openRequests.delete(name);
    return request;
  }

  async function answerRequest(name, data) {
    (await takeRequest(name)).resolve({ status: 200, headers: {}, data });
  }

  async function failRequest(name) {
    (await takeRequest(name)).reject(new AxiosError('Network Error'));
  }

  async function loadFeedPage(items, options = {}) {
    const query = store.dispatch(socialApi.endpoints.getFeedPages.initiate(undefined, options));
    await answerRequest('GET /feed', { items, nextCursor: `after-${items.at(-1).id}` });
    await query;
  }

  return { store, requestNames, answerRequest, failRequest, loadFeedPage };
}
