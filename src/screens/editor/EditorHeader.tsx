import { useNavigation } from '@react-navigation/native';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { SideToggle } from '../../components/SideToggle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  redo,
  selectCanRedo,
  selectCanUndo,
  selectSideName,
  showSide,
  undo,
} from '../../store/editorSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { colors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../theme/tokens';

export function EditorHeader({ canSave, onSave }: { canSave: boolean; onSave: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const sideName = useAppSelector(selectSideName);
  const canUndo = useAppSelector(selectCanUndo);
  const canRedo = useAppSelector(selectCanRedo);
  return (
    <View style={styles.header}>
      <View style={styles.buttons}>
        <IconButton icon={X} label={t('editor.close')} onPress={() => navigation.goBack()} />
        <IconButton
          icon={Undo2}
          variant="plain"
          label={t('editor.undo')}
          disabled={!canUndo}
          onPress={() => dispatch(undo())}
        />
        <IconButton
          icon={Redo2}
          variant="plain"
          label={t('editor.redo')}
          disabled={!canRedo}
          onPress={() => dispatch(redo())}
        />
      </View>
      <SideToggle
        value={sideName}
        onChange={name => dispatch(showSide(name))}
        style={styles.toggle}
      />
      <HeaderButton label={t('editor.save')} disabled={!canSave} onPress={onSave} />
    </View>
  );
}

interface TextEntryHeaderProps {
  isNewText: boolean;
  canFinish: boolean;
  onCancel: () => void;
  onFinish: () => void;
}

export function TextEntryHeader({
  isNewText,
  canFinish,
  onCancel,
  onFinish,
}: TextEntryHeaderProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      <HeaderButton isTonal label={t('common.cancel')} onPress={onCancel} />
      <Text
        role="heading"
        variant="subheading"
        align="center"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {t(isNewText ? 'editor.tools.addText' : 'editor.tools.editText')}
      </Text>
      <HeaderButton label={t('editor.tools.done')} disabled={!canFinish} onPress={onFinish} />
    </View>
  );
}

interface HeaderButtonProps {
  label: string;
  isTonal?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Unlike `Button`, it keeps its size with large text, because the header has no spare width. */
function HeaderButton({ label, isTonal, ...props }: HeaderButtonProps) {
  return (
    <Touchable {...props} style={[styles.button, isTonal && styles.tonal]}>
      <Text
        variant="small"
        weight="medium"
        color={isTonal ? colors.text : colors.textInverse}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  buttons: { flexGrow: 1, flexDirection: 'row' },
  toggle: { flexShrink: 1 },
  title: { flex: 1 },
  button: {
    width: 78,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.text,
  },
  tonal: { backgroundColor: colors.tile },
});
