import { nanoid } from '@reduxjs/toolkit';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';
import { IconButton } from '../../../components/IconButton';
import { SliderCaption } from '../../../components/Slider';
import { TextField } from '../../../components/TextField';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { InkSwatches, type InkSelection } from './InkSwatches';

const HEX_CODE = /^\s*#?([0-9a-f]{6})\s*$/i;

function parseHexCode(text: string): string | null {
  const digits = HEX_CODE.exec(text)?.[1];
  return digits ? `#${digits.toUpperCase()}` : null;
}

/** The full colour picker. It replaces the panel, so the shirt stays visible and undimmed. */
export function ColorPickerPanel({
  onClose,
  ...selection
}: InkSelection & { onClose: () => void }) {
  const { label, value, onChange } = selection;
  const { t } = useTranslation();
  const [typedCode, setTypedCode] = useState<string | null>(null);
  const [dragKey, setDragKey] = useState(nanoid);
  // The picker moves its thumbs to a changed `value`, which during a drag lags behind the finger.
  const [dragStartValue, setDragStartValue] = useState<string | null>(null);

  function changeCode(text: string): void {
    setTypedCode(text);
    const colorHex = parseHexCode(text);
    if (colorHex) {
      onChange(colorHex);
    }
  }

  function updateDrag({ hex }: { hex: string }): void {
    setTypedCode(null);
    setDragStartValue(current => current ?? value);
    onChange(hex.slice(0, 7).toUpperCase(), dragKey);
  }

  function finishDrag(color: { hex: string }): void {
    updateDrag(color);
    setDragStartValue(null);
    setDragKey(nanoid());
  }

  const isCodeInvalid = typedCode !== null && !parseHexCode(typedCode);
  return (
    <View style={styles.panel}>
      <InkSwatches
        {...selection}
        leading={
          <IconButton
            icon={ChevronLeft}
            variant="plain"
            label={t('editor.color.close')}
            onPress={onClose}
          />
        }
      />
      <ColorPicker
        value={dragStartValue ?? value}
        boundedThumb
        thumbSize={26}
        sliderThickness={sizes.touchTarget}
        onChangeJS={updateDrag}
        onCompleteJS={finishDrag}
        style={styles.picker}
      >
        <View style={styles.column}>
          <Panel1 accessibilityLabel={t('editor.color.shade')} style={styles.shades} />
        </View>
        <View style={styles.column}>
          <SliderCaption label={isCodeInvalid ? t('editor.color.invalidHex') : label} />
          <TextField
            hideLabel
            label={t('editor.color.hex')}
            autoCapitalize="characters"
            autoCorrect={false}
            selectTextOnFocus
            returnKeyType="done"
            maxFontSizeMultiplier={1}
            value={typedCode ?? value.toUpperCase()}
            onChangeText={changeCode}
            onBlur={() => setTypedCode(null)}
          />
          <HueSlider accessibilityLabel={t('editor.color.hue')} style={styles.hues} />
        </View>
      </ColorPicker>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, paddingTop: spacing.sm },
  picker: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md },
  column: { flex: 1, justifyContent: 'space-between' },
  shades: { height: 130, borderRadius: radii.md },
  hues: { borderRadius: radii.md },
});
