import { socialApi } from '../../services/api/socialApi';
import { createDesignSummary, createSocialStore } from '../../testing/socialFixtures';
import { selectListedDesign } from '../designCache';
import { setOnline } from '../networkSlice';
import { selectPendingToggle } from '../pendingTogglesSlice';
import { closeAccount } from '../sessionSlice';
import { selectToast } from '../toastSlice';
import { setFollowing, setLiked } from '../toggleThunks';

jest.useFakeTimers();

const { endpoints } = socialApi;
const LIKE_REQUEST = 'POST /designs/design-1/like';
const UNLIKE_REQUEST = 'DELETE /designs/design-1/like';
const LIKED = { liked: true, likeCount: 5 };
const NOT_LIKED = { liked: false, likeCount: 4 };
const FOLLOWED = { following: true, followerCount: 1 };

let store, requestNames, answerRequest, failRequest;

beforeEach(async () => {
  const fixture = createSocialStore();
  await fixture.loadFeedPage([createDesignSummary()]);
  ({ store, requestNames, answerRequest, failRequest } = fixture);
  requestNames.length = 0;
});

const getFeedDesign = () => selectListedDesign(store.getState(), 'design-1');
const getPendingLike = () => selectPendingToggle(store.getState(), 'like/design-1');
const tapLike = (...values) =>
  Promise.all(values.map(value => store.dispatch(setLiked('design-1', value))));

async function loadQuery(endpoint, argument, requestName, data) {
  await Promise.all([
    store.dispatch(endpoint.initiate(argument)),
    answerRequest(requestName, data),
  ]);
  return () => endpoint.select(argument)(store.getState()).data;
}

test('a like is shown before the server answers', () => {
  void tapLike(true);

  expect(getPendingLike()).toBe(true);
});

test('a confirmed like is written to the feed, a profile list and the detail', async () => {
  const design = createDesignSummary();
  const page = { items: [design], nextCursor: null };
  const getList = await loadQuery(
    endpoints.getDesignPages,
    { ownerId: 'maya' },
    'GET /designs',
    page,
  );
  const getDetail = await loadQuery(
    endpoints.getDesign,
    { designId: design.id },
    'GET /designs/design-1',
    design,
  );

  await Promise.all([tapLike(true), answerRequest(LIKE_REQUEST, LIKED)]);

  expect([getFeedDesign(), getList().pages[0].items[0], getDetail()]).toMatchObject([
    LIKED,
    LIKED,
    LIKED,
  ]);
  expect(getPendingLike()).toBeUndefined();
});

test('three rapid taps send one request', async () => {
  await Promise.all([tapLike(true, false, true), answerRequest(LIKE_REQUEST, LIKED)]);

  expect(requestNames).toEqual([LIKE_REQUEST]);
  expect(getFeedDesign()).toMatchObject(LIKED);
});

test('the second of two rapid taps is sent after the first is answered', async () => {
  const taps = tapLike(true, false);
  await jest.advanceTimersByTimeAsync(1000);
  expect(requestNames).toEqual([LIKE_REQUEST]);

  await answerRequest(LIKE_REQUEST, LIKED);
  await Promise.all([taps, answerRequest(UNLIKE_REQUEST, NOT_LIKED)]);

  expect(getFeedDesign()).toMatchObject(NOT_LIKED);
});

test('a failed like is rolled back with a message', async () => {
  await Promise.all([tapLike(true), failRequest(LIKE_REQUEST)]);

  expect(getPendingLike()).toBeUndefined();
  expect(getFeedDesign()).toMatchObject(NOT_LIKED);
  expect(selectToast(store.getState()).message).toMatch("We can't reach Inkloom");
});

test('a failed unlike returns to the like that the server confirmed', async () => {
  const taps = tapLike(true, false);
  await answerRequest(LIKE_REQUEST, LIKED);
  await Promise.all([taps, failRequest(UNLIKE_REQUEST)]);

  expect(getPendingLike()).toBeUndefined();
  expect(getFeedDesign()).toMatchObject(LIKED);
});

test('an offline like shows a message and is not queued', async () => {
  store.dispatch(setOnline(false));
  await tapLike(true);
  store.dispatch(setOnline(true));
  await jest.advanceTimersByTimeAsync(1000);

  expect(selectToast(store.getState()).message).toBe("You're offline");
  expect(getPendingLike()).toBeUndefined();
  expect(requestNames).not.toContain(LIKE_REQUEST);
});

test('a page that was requested before a like does not undo it', async () => {
  store.dispatch(endpoints.getFeedPages.initiate(undefined, { direction: 'forward' }));
  const tap = tapLike(true);
  await answerRequest(LIKE_REQUEST, LIKED);
  await jest.advanceTimersByTimeAsync(1000);

  await Promise.all([tap, answerRequest('GET /feed', { items: [], nextCursor: null })]);

  expect(getFeedDesign()).toMatchObject(LIKED);
});

test('a like that is answered after sign-out is not cached', async () => {
  const tap = tapLike(true);
  store.dispatch(closeAccount());

  await Promise.all([tap, answerRequest(LIKE_REQUEST, LIKED)]);

  expect(getFeedDesign()).toMatchObject(NOT_LIKED);
});

test('a confirmed follow is written to the profile and to follower lists', async () => {
  const user = { id: 'maya', following: false, followerCount: 0 };
  const list = { userId: 'ana', kind: 'followers' };
  const page = { items: [user], nextCursor: null };
  const getProfile = await loadQuery(
    endpoints.getProfile,
    { userId: 'maya' },
    'GET /users/maya',
    user,
  );
  const getList = await loadQuery(endpoints.getFollowPages, list, 'GET /users/ana/followers', page);

  await Promise.all([
    store.dispatch(setFollowing('maya', true)),
    answerRequest('POST /users/maya/follow', FOLLOWED),
  ]);

  expect([getProfile(), getList().pages[0].items[0]]).toMatchObject([FOLLOWED, FOLLOWED]);
});
