import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/Logo';
import { colors } from '../../theme/tokens';

/** Continues the native launch screen until the first screen can be shown. */
export function LaunchScreen() {
  return (
    <View style={styles.screen}>
      <Logo height={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.screen,
  },
});
