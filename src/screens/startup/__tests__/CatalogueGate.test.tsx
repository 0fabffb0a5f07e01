import { act, fireEvent, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Text } from '../../../components/Text';
import { setCatalogue } from '../../../store/catalogueSlice';
import { setOnline } from '../../../store/networkSlice';
import { createStore } from '../../../store/store';
import { createCatalogue, mockCatalogueServer } from '../../../testing/catalogueFixtures';
import { createFakeServices } from '../../../testing/fakeServices';
import { renderScreen } from '../../../testing/renderScreen';
import { CatalogueGate } from '../CatalogueGate';

/** Renders the gate with a server whose first response fails. */
async function renderFailedLaunch(...initialActions) {
  const store = createStore(createFakeServices());
  const adapter = mockCatalogueServer(store, createCatalogue());
  adapter.mockRejectedValueOnce(new AxiosError('Network Error'));
  initialActions.forEach(action => store.dispatch(action));
  renderScreen(
    <CatalogueGate>
      <Text>Feed</Text>
    </CatalogueGate>,
    { store },
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  return adapter;
}

beforeEach(() => jest.useFakeTimers());

test('a successful retry opens the app', async () => {
  await renderFailedLaunch();

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Feed')).toBeOnTheScreen();
});

test('the retry button shows progress', async () => {
  const adapter = await renderFailedLaunch();
  adapter.mockReturnValueOnce(new Promise(() => {}));

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByRole('button', { name: 'Try again' })).toBeBusy();
});

test('an offline first launch names the cause', async () => {
  await renderFailedLaunch(setOnline(false));

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('a stored catalogue opens the app although the request fails', async () => {
  await renderFailedLaunch(setCatalogue({ content: createCatalogue(), etag: '"1"' }));

  expect(screen.getByText('Feed')).toBeOnTheScreen();
});
