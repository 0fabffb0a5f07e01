import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../testing/renderScreen';
import { ErrorBoundary } from '../ErrorBoundary';
import { Text } from '../Text';

const error = new Error('render failed');
const onError = jest.fn();
let shouldThrow;

function Content() {
  if (shouldThrow) {
    throw error;
  }
  return <Text>Recovered</Text>;
}

beforeEach(() => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  shouldThrow = true;
  renderScreen(
    <ErrorBoundary onError={onError}>
      <Content />
    </ErrorBoundary>,
  );
});

test('a rendering error is reported', () => {
  expect(onError).toHaveBeenCalledWith(error);
});

test('Restart mounts the content again', () => {
  shouldThrow = false;

  fireEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
