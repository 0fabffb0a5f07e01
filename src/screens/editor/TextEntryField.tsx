import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';
import { MAX_TEXT_LENGTH } from '../../artwork/limits';
import { listCodePoints } from '../../artwork/text/fontFallback';
import { normalizeText } from '../../artwork/text/normalizeText';
import { Text } from '../../components/Text';
import { FieldLayout, fieldStyles } from '../../components/TextField';
import { colors, COMPACT_FONT_SCALE, fontFamilies, spacing, typography } from '../../theme/tokens';
import type { TextEntry } from './useTextEntry';

/** The height that must stay above the keyboard. */
export const TEXT_ENTRY_HEIGHT = 116;
/** A cached font loads sooner than this, and then shows no progress. */
const PROGRESS_DELAY_MS = 300;

interface TextEntryFieldProps {
  entry: TextEntry;
  onChangeText: (text: string) => void;
}

export function TextEntryField({ entry, onChangeText }: TextEntryFieldProps) {
  const { t } = useTranslation();
  const { text, problem, isLoading } = entry;
  const [slowText, setSlowText] = useState<string>();
  useEffect(() => {
    const timer = isLoading ? setTimeout(() => setSlowText(text), PROGRESS_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isLoading, text]);
  const isDownloading = isLoading && slowText === text;

  const limit = MAX_TEXT_LENGTH;
  const length = listCodePoints(normalizeText(text)).length;
  const characters = problem?.kind === 'missingCharacters' ? problem.characters.join(' ') : '';
  return (
    <FieldLayout
      error={problem ? t(`editor.error.${problem.kind}`, { limit, characters }) : undefined}
      hint={t(isDownloading ? 'editor.text.loading' : 'editor.text.hint')}
      style={styles.field}
    >
      <View style={[fieldStyles.box, fieldStyles.focused, !!problem && fieldStyles.invalid]}>
        <TextInput
          autoFocus
          multiline
          autoCorrect={false}
          aria-label={t('editor.text.label')}
          placeholder={t('editor.text.placeholder')}
          placeholderTextColor={colors.hint}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          value={text}
          onChangeText={onChangeText}
          style={styles.input}
        />
        {isDownloading && <ActivityIndicator aria-hidden color={colors.text} />}
        <Text
          variant="caption"
          color={length > limit ? colors.error : colors.hint}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {t('editor.text.count', { length, limit })}
        </Text>
      </View>
    </FieldLayout>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.md, paddingTop: spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    height: 66,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fontFamilies.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
