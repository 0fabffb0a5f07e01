import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { motion } from '../../theme/motion';
import { colors, COMPACT_FONT_SCALE, sizes, spacing } from '../../theme/tokens';

interface DetailHeaderProps {
  title: string;
  isScrolled: boolean;
  onMenuPress: () => void;
}

/** Buttons over the shirt's tile. A bar with the title fades in behind them once it scrolls. */
export function DetailHeader({ title, isScrolled, onMenuPress }: DetailHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const barStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isScrolled ? 1 : 0, motion.toggle),
  }));
  return (
    <View style={styles.header}>
      <Animated.View aria-hidden style={[styles.bar, barStyle]}>
        <Text
          variant="subheading"
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {isScrolled && title}
        </Text>
      </Animated.View>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        testID="header-button-back"
        onPress={() => navigation.goBack()}
      />
      <IconButton
        icon={Ellipsis}
        label={t('moderation.menu.open')}
        testID="design-button-menu"
        onPress={onMenuPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    width: '100%',
    height: sizes.header,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.xl,
  },
  bar: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxl + sizes.touchTarget,
    borderBottomWidth: 1,
    borderBottomColor: colors.track,
    backgroundColor: colors.screen,
  },
});
