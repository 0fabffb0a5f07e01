import BatteryFull from 'lucide-react-native/icons/battery-full';
import Signal from 'lucide-react-native/icons/signal';
import Wifi from 'lucide-react-native/icons/wifi';
import { useMemo, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MAX_PHONE_WIDTH = 500;
const FRAME_SIZE = { width: 390, height: 844 };
const FRAME_MARGIN = 16;
const PHONE_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const NO_INSETS = { top: 0, bottom: 0, left: 0, right: 0 };

/** Fills a phone-sized window, and draws a phone with its system bars in a larger one. */
export function PhoneFrame({ children }: PropsWithChildren) {
  const windowSize = useWindowDimensions();
  const hasBezel = windowSize.width > MAX_PHONE_WIDTH;
  const hasSystemBars = hasBezel || localStorage.getItem('preview.systemBars') !== null;
  const width = hasBezel ? FRAME_SIZE.width : windowSize.width;
  const height = hasBezel
    ? Math.min(FRAME_SIZE.height, windowSize.height - 2 * FRAME_MARGIN)
    : windowSize.height;
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  return (
    <div className={hasBezel ? 'phone bezel' : 'phone'} style={{ width, height }}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={hasSystemBars ? PHONE_INSETS : NO_INSETS}>
          {children}
        </SafeAreaInsetsContext>
      </SafeAreaFrameContext>
      {hasSystemBars && (
        <div aria-hidden>
          <div className="status-bar">
            9:41
            <span>
              <Signal size={16} strokeWidth={3} />
              <Wifi size={17} strokeWidth={2.5} />
              <BatteryFull size={24} />
            </span>
          </div>
          <div className="home-indicator" />
        </div>
      )}
    </div>
  );
}
