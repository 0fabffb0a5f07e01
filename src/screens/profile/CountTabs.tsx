import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconGlyph } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, COMPACT_FONT_SCALE, sizes } from '../../theme/tokens';
import { formatCount } from '../../translations/format';

interface CountTabsProps<Value> {
  tabs: { value: Value; label: string; icon?: IconGlyph; count?: number | null }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** Underlined tabs, each with the number of items in its list. */
export function CountTabs<Value extends string>({
  tabs,
  value,
  onChange,
  style,
}: CountTabsProps<Value>) {
  return (
    <View role="tablist" style={[styles.row, style]}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        const color = isSelected ? colors.text : colors.hint;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            testID={`profile-tab-${tab.value}`}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            {tab.icon && <Icon glyph={tab.icon} size={16} strokeWidth={2} color={color} />}
            <Text
              variant="small"
              weight={isSelected ? 'semiBold' : 'regular'}
              color={color}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {tab.label}
            </Text>
            {typeof tab.count === 'number' && (
              <Text variant="small" color={colors.hint} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {formatCount(tab.count)}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 20, borderBottomWidth: 1, borderBottomColor: colors.track },
  tab: {
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.text },
});
