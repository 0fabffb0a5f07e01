import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../theme/tokens';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface DialogActionsProps {
  confirmLabel: string;
  cancelLabel?: string;
  cancelDisabled?: boolean;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

interface ConfirmDialogProps extends DialogActionsProps {
  visible: boolean;
  title: string;
  message: string;
}

export function ConfirmDialog({ visible, title, message, ...actions }: ConfirmDialogProps) {
  return (
    <Dialog visible={visible} label={title} onClose={actions.onClose}>
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="small" color={colors.textSecondary}>
          {message}
        </Text>
      </View>
      <DialogActions {...actions} />
    </Dialog>
  );
}

export function DialogActions({
  confirmLabel,
  cancelLabel,
  cancelDisabled,
  destructive,
  loading,
  onConfirm,
  onClose,
}: DialogActionsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.actions}>
      <Button
        size="small"
        variant="outline"
        label={cancelLabel ?? t('common.cancel')}
        disabled={cancelDisabled}
        testID="dialog-button-cancel"
        onPress={onClose}
        style={styles.action}
      />
      <Button
        size="small"
        variant={destructive ? 'destructive' : 'filled'}
        label={confirmLabel}
        loading={loading}
        testID="dialog-button-confirm"
        onPress={onConfirm}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  action: { flexGrow: 1, minWidth: '45%' },
});
