import AsyncStorage from '@react-native-async-storage/async-storage';
import { listUniqueItems } from '../../services/api/pageItems';
import { socialApi } from '../../services/api/socialApi';
import { createDesignSummary, createSocialStore } from '../../testing/socialFixtures';
import { cacheLikeState, selectFeedQuery } from '../designCache';
import { restoreFeed } from '../feedStorage';
import { endSession } from '../sessionThunks';

jest.useFakeTimers();

beforeEach(() => AsyncStorage.clear());

const listFeedDesigns = store => listUniqueItems(selectFeedQuery(store.getState()).data);
const createDesigns = (...ids) => ids.map(id => createDesignSummary({ id }));

async function restartApp(accountId = 'theo') {
  const { store } = createSocialStore({ accountId });
  await store.dispatch(restoreFeed());
  return listFeedDesigns(store);
}

test('the first two pages are restored at the next start', async () => {
  const { loadFeedPage } = createSocialStore();
  await loadFeedPage(createDesigns('a'));
  await loadFeedPage(createDesigns('b'), { direction: 'forward' });
  await loadFeedPage(createDesigns('c'), { direction: 'forward' });

  expect(await restartApp()).toEqual(createDesigns('a', 'b'));
});

test('the stored feed includes later likes', async () => {
  const { store, loadFeedPage } = createSocialStore();
  await loadFeedPage(createDesigns('a'));

  store.dispatch(cacheLikeState('a', { liked: true, likeCount: 5 }));

  expect(await restartApp()).toMatchObject([{ liked: true, likeCount: 5 }]);
});

test('another account does not get the stored feed', async () => {
  await createSocialStore().loadFeedPage(createDesigns('a'));

  expect(await restartApp('ana')).toEqual([]);
});

test('sign-out erases the stored feed', async () => {
  const { store, loadFeedPage } = createSocialStore();
  await loadFeedPage(createDesigns('a'));

  await store.dispatch(endSession());

  expect(await restartApp()).toEqual([]);
});

test('a design that is on two pages is listed once, at its first position', async () => {
  const { store, loadFeedPage } = createSocialStore();
  await loadFeedPage(createDesigns('a', 'b'));
  await loadFeedPage(createDesigns('c', 'a'), { direction: 'forward' });

  expect(listFeedDesigns(store)).toEqual(createDesigns('a', 'b', 'c'));
});

test("a design's detail updates its like count in the feed", async () => {
  const { store, loadFeedPage, answerRequest } = createSocialStore();
  await loadFeedPage(createDesigns('a'));

  await Promise.all([
    store.dispatch(socialApi.endpoints.getDesign.initiate({ designId: 'a' })),
    answerRequest('GET /designs/a', createDesignSummary({ id: 'a', likeCount: 12 })),
  ]);

  expect(listFeedDesigns(store)).toMatchObject([{ likeCount: 12 }]);
});

test("a blocked user's designs leave the feed before it has reloaded", async () => {
  const { store, loadFeedPage, answerRequest } = createSocialStore();
  const otherDesign = createDesignSummary({ id: 'b', ownerId: 'ana' });
  await loadFeedPage([createDesignSummary({ id: 'a', ownerId: 'maya' }), otherDesign]);

  await Promise.all([
    store.dispatch(socialApi.endpoints.blockUser.initiate({ userId: 'maya' })),
    answerRequest('POST /users/maya/block', null),
  ]);

  expect(listFeedDesigns(store)).toEqual([otherDesign]);
});
