import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import blankShirt from '../../assets/images/blank-shirt.webp';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { colors, radii } from '../../theme/tokens';

const MAX_ILLUSTRATION_SIZE = 200;
const MIN_ILLUSTRATION_SIZE = 96;
/** The height of everything else on the profile, whose button has to stay in view. */
const RESERVED_HEIGHT = 600;

/** The empty state of a list of designs that the user can add to. */
export function StartDesigningPrompt(props: { title: string; message: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const size = Math.min(MAX_ILLUSTRATION_SIZE, useSafeAreaFrame().height - RESERVED_HEIGHT);
  return (
    <EmptyState
      {...props}
      illustration={
        size >= MIN_ILLUSTRATION_SIZE && (
          <View aria-hidden style={[styles.circle, { width: size, height: size }]}>
            <Image source={blankShirt} resizeMode="contain" style={styles.shirt} />
            <View style={styles.printArea}>
              <Icon glyph={Plus} size={size / 10} />
            </View>
          </View>
        )
      }
      action={{
        label: t('feed.startDesigning'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Create' }, { pop: true }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.tile,
  },
  shirt: { position: 'absolute', width: '80%', height: '80%' },
  printArea: {
    width: '29%',
    height: '39%',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.text,
    borderRadius: 4,
  },
});
