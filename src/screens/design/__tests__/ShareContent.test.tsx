import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { selectToast } from '../../../store/toastSlice';
import { createFakeServices } from '../../../testing/fakeServices';
import { renderScreen } from '../../../testing/renderScreen';
import { createDesignSummary } from '../../../testing/socialFixtures';
import { ShareContent } from '../ShareContent';

async function renderLoadedCard(overrides = {}) {
  const sharing = { captureView: jest.fn(async () => 'file:///card.png'), shareImage: jest.fn() };
  const design = createDesignSummary({
    shareUrl: 'https://inkloom.example/d/design-1',
    photoCredits: [],
    ...overrides,
  });
  const { store } = renderScreen(<ShareContent design={design} initialSideName="front" />, {
    services: createFakeServices({ sharing }),
  });
  fireEvent(await screen.findByTestId('share-image-preview'), 'load');
  return { store, sharing };
}

test('after a change of side, sharing waits until that side has loaded', async () => {
  await renderLoadedCard();

  await userEvent.press(screen.getByRole('radio', { name: 'Back' }));
  const backImage = await screen.findByTestId('share-image-preview');
  expect(screen.getByRole('button', { name: 'Share image only' })).toBeDisabled();

  fireEvent(backImage, 'load');
  expect(screen.getByRole('button', { name: 'Share image only' })).toBeEnabled();
});

test('the caption does not mention remixing unless it is allowed', async () => {
  await renderLoadedCard({ allowRemix: false });

  expect(screen.getByText('Anyone with the link can view and order this design.')).toBeVisible();
});

test('the card credits a photo whose licence requires it', async () => {
  await renderLoadedCard({ photoCredits: [{ author: 'Ana Lima', license: 'CC-BY-4.0' }] });

  expect(screen.getByText('Photo by Ana Lima, CC BY 4.0')).toBeVisible();
});

test('a failed capture shows a message and allows another attempt', async () => {
  const { store, sharing } = await renderLoadedCard();
  sharing.captureView.mockRejectedValue(new Error('No space left on device'));

  await userEvent.press(screen.getByRole('button', { name: 'Share image and link' }));

  expect(selectToast(store.getState()).message).toBe("We couldn't share the image. Try again.");
  expect(screen.getByRole('button', { name: 'Share image and link' })).toBeEnabled();
});
