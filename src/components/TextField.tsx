import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors, fontFamilies, radii, sizes, spacing, typography } from '../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
  error?: string;
  hint?: string;
  icon?: IconGlyph;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  error,
  hint,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldLayout label={hideLabel ? undefined : label} error={error} hint={hint} style={style}>
      <View
        style={[fieldStyles.box, isFocused && fieldStyles.focused, !!error && fieldStyles.invalid]}
      >
        {icon && <Icon glyph={icon} size={20} />}
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          placeholderTextColor={colors.hint}
          maxFontSizeMultiplier={2}
          {...props}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multiline]}
        />
        {trailing}
      </View>
    </FieldLayout>
  );
}

type FieldLayoutProps = Partial<
  Pick<TextFieldProps, 'label' | 'error' | 'hint' | 'style' | 'children'>
>;

/** A label above a control, and its error or hint below. */
export function FieldLayout({ label, error, hint, style, children }: FieldLayoutProps) {
  useAnnouncement(error && label ? `${label}: ${error}` : error);
  return (
    <View style={[styles.field, style]}>
      {label ? (
        <Text variant="caption" color={colors.textSecondary}>
          {label}
        </Text>
      ) : null}
      {children}
      {error || hint ? (
        <Text
          variant="caption"
          role={error ? 'alert' : undefined}
          color={error ? colors.error : colors.hint}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
    borderRadius: radii.md,
    backgroundColor: colors.screen,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.error },
});

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
