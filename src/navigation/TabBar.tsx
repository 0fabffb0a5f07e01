import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Package from 'lucide-react-native/icons/package';
import SquarePlus from 'lucide-react-native/icons/square-plus';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Footer } from '../components/Footer';
import { Icon } from '../components/Icon';
import { SlidingThumb } from '../components/SlidingThumb';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '../theme/tokens';
import type { TabParamList } from './types';

const TAB_ICONS = { Feed: LayoutGrid, Create: SquarePlus, Orders: Package, Profile: UserRound };

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();

  function selectTab({ key, name }: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <Footer style={styles.bar}>
      <View role="tablist" style={styles.pill}>
        <SlidingThumb
          index={state.index}
          segmentCount={state.routes.length}
          borderRadius={radii.md}
        />
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const label = t(`common.tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? colors.text : colors.chipSelected;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={label}
              testID={`navigation-tab-${name.toLowerCase()}`}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon glyph={TAB_ICONS[name]} color={color} />
              <Text
                variant="micro"
                weight={isSelected ? 'semiBold' : 'medium'}
                color={color}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', paddingTop: spacing.sm },
  pill: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.track,
  },
  tab: { width: 68, height: 48, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
