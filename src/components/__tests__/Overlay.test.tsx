import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../testing/fakeServices';
import { renderScreen } from '../../testing/renderScreen';
import { Dialog } from '../Dialog';
import { Sheet } from '../Sheet';
import { Text } from '../Text';

test('Android back closes only the top overlay', () => {
  const backHandlers = [];
  const services = createFakeServices({
    interceptBackButton(handler) {
      backHandlers.push(handler);
      return () => {};
    },
  });
  const closedNames = [];
  renderScreen(
    <>
      <Sheet visible title="Sheet" onClose={() => closedNames.push('sheet')} />
      <Dialog visible label="Dialog" onClose={() => closedNames.push('dialog')} />
    </>,
    { services },
  );

  // React Native calls the handler that was added last.
  backHandlers.at(-1)();

  expect(closedNames).toEqual(['dialog']);
});

test('an open sheet hides the screen from screen readers', () => {
  renderScreen(
    <>
      <Text>Behind</Text>
      <Sheet visible title="In front" onClose={() => {}} />
    </>,
  );

  expect(screen.queryByText('Behind')).toBeNull();
  expect(screen.getByText('In front')).toBeOnTheScreen();
});
