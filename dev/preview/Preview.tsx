import { enableScreens } from 'react-native-screens';
import { App } from '../../src/App';
import { browserServices } from '../device/browserServices';
import { PhoneFrame } from './PhoneFrame';

// Hides inactive tabs, as a phone does by default.
enableScreens();

export function Preview() {
  return (
    <PhoneFrame>
      <App services={browserServices} />
    </PhoneFrame>
  );
}
