import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, sizes, spacing } from '../theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  trailing?: ReactNode;
}

interface HeaderProps extends Partial<TabHeaderProps> {
  leading?: 'back' | 'close';
  /** Replaces the default, which goes back. */
  onLeadingPress?: () => void;
}

export function Header({ title, leading = 'back', onLeadingPress, trailing }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        <IconButton
          icon={leading === 'back' ? ChevronLeft : X}
          label={t(`common.${leading}`)}
          testID={`header-button-${leading}`}
          onPress={onLeadingPress ?? (() => navigation.goBack())}
        />
      </View>
      {title ? (
        <Text
          role="heading"
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
      ) : null}
      <View style={[styles.side, styles.trailing]}>{trailing}</View>
    </View>
  );
}

/** The large left-aligned title of a tab's first screen. */
export function TabHeader({ title, trailing }: TabHeaderProps) {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <Text role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    zIndex: 1,
  },
  tabHeader: { paddingHorizontal: spacing.lg },
  side: { flexGrow: 1, flexBasis: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  trailing: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
