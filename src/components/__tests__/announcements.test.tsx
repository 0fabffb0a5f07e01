import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { renderScreen } from '../../testing/renderScreen';
import { Notice } from '../Notice';
import { Stepper } from '../Stepper';
import { TextField } from '../TextField';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

test('a field announces its error with its label', () => {
  renderScreen(<TextField label="City" error="This is required." />);

  expect(announce.mock.calls).toEqual([['City: This is required.']]);
});

test('an error notice is announced', () => {
  renderScreen(<Notice tone="error" title="Card declined" message="Try another card." />);

  expect(announce.mock.calls).toEqual([['Card declined\nTry another card.']]);
});

test('a stepper announces only the value that a press produces', () => {
  function Quantity() {
    const [value, setValue] = useState(1);
    return <Stepper label="quantity" value={value} min={1} max={9} onChange={setValue} />;
  }
  renderScreen(<Quantity />);

  fireEvent.press(screen.getByRole('button', { name: 'Increase quantity' }));

  expect(announce.mock.calls).toEqual([['2']]);
});
