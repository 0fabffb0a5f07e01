import Animated, { useAnimatedProps, type DerivedValue } from 'react-native-reanimated';
import { Path, type PathProps } from 'react-native-svg';

const ReanimatedPath = Animated.createAnimatedComponent(Path);
const EMPTY_PATH = 'M0 0';

/** An SVG path whose data changes on the UI thread. */
export function AnimatedPath({ data, ...props }: PathProps & { data: DerivedValue<string> }) {
  const animatedProps = useAnimatedProps(() => ({ d: data.get() || EMPTY_PATH }));
  return <ReanimatedPath fill="none" {...props} animatedProps={animatedProps} />;
}
