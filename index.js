import './src/services/device/native/polyfills';
import { AppRegistry, StyleSheet } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { name as appName } from './app.json';
import { App } from './src/App';
import { startCrashReporter } from './src/services/device/native/crashReporter';
import { nativeServices } from './src/services/device/native/nativeServices';
import { colors } from './src/theme/tokens';

startCrashReporter();
AppRegistry.registerComponent(appName, () => PhoneApp);

function PhoneApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.root}>
      <App services={nativeServices} />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  // Covers the launch logo, which is the window's background on Android.
  root: { backgroundColor: colors.screen },
});
