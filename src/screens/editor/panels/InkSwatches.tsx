import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DARK_INK, LIGHT_INK } from '../../../artwork/color';
import { ColorSwatch } from '../../../components/ColorSwatch';
import { spacing } from '../../../theme/tokens';

const PALETTE = [
  ['white', LIGHT_INK],
  ['black', DARK_INK],
  ['navy', '#14305E'],
  ['red', '#C8322B'],
  ['orange', '#EC8420'],
  ['green', '#2E7D55'],
  ['pink', '#F2A7B8'],
  ['cream', '#F7EEDB'],
  ['gold', '#F0B323'],
  ['coral', '#FF6A48'],
  ['burgundy', '#7A2235'],
  ['purple', '#6B3FA0'],
  ['blue', '#1F5FD0'],
  ['sky', '#8EC5EC'],
  ['teal', '#1F6672'],
  ['forest', '#1F3D2F'],
  ['brown', '#6F4A2F'],
  ['grey', '#8A8D93'],
] as const;

export interface InkSelection {
  /** The accessible name of the colour that is being chosen. */
  label: string;
  value: string;
  /** Colours of the design, which are offered too so that layers can match. */
  usedColors: string[];
  onChange: (colorHex: string, groupKey?: string) => void;
}

/** A scrolling row of ink colours after a `leading` button. */
export function InkSwatches({ leading, ...selection }: InkSelection & { leading: ReactNode }) {
  const { label, value, usedColors, onChange } = selection;
  const { t } = useTranslation();
  const customColors = [...new Set([value, ...usedColors].map(hex => hex.toUpperCase()))].filter(
    hex => !PALETTE.some(([, paletteHex]) => paletteHex === hex),
  );
  const swatches = [
    ...customColors.sort().map(hex => ({ name: hex, hex })),
    ...PALETTE.map(([name, hex]) => ({ name: t(`editor.color.names.${name}`), hex })),
  ];
  return (
    <View style={styles.row}>
      {leading}
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.swatches}
      >
        {swatches.map(({ name, hex }) => (
          <ColorSwatch
            key={hex}
            label={name}
            color={hex}
            selected={hex === value.toUpperCase()}
            onPress={() => onChange(hex)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingLeft: 7 },
  swatches: { paddingRight: spacing.sm },
});
