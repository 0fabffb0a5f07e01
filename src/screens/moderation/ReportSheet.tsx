import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../hooks/useToast';
import type { ReportInput } from '../../services/api/generatedApi';
import { socialApi } from '../../services/api/socialApi';
import { colors, spacing } from '../../theme/tokens';

const MAX_DETAILS_LENGTH = 500;
const REASONS: Record<ReportInput['targetType'], ReportInput['reason'][]> = {
  design: ['copyright', 'hate', 'sexual', 'violence', 'spam', 'other'],
  user: ['impersonation', 'hate', 'sexual', 'violence', 'spam', 'other'],
};

interface ReportSheetProps extends Pick<ReportInput, 'targetType' | 'targetId'> {
  visible: boolean;
  onClose: () => void;
}

/** Asks for a reason, then for details. Both are kept if the sheet is closed before sending. */
export function ReportSheet({ visible, targetType, targetId, onClose }: ReportSheetProps) {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const [createReport, { isLoading }] = socialApi.endpoints.createReport.useMutation();
  const [reason, setReason] = useState<ReportInput['reason']>();
  const { control, getValues, reset } = useForm({ defaultValues: { details: '' } });

  async function sendReport(reportInput: ReportInput): Promise<void> {
    const { error } = await createReport({ reportInput });
    if (error) {
      showError(error);
      return;
    }
    onClose();
    setReason(undefined);
    reset();
    showToast(t('moderation.report.done'));
  }

  return (
    <Sheet visible={visible} title={t(`moderation.report.title.${targetType}`)} onClose={onClose}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {reason ? (
          <>
            <View style={styles.reasonRow}>
              <Text weight="medium" style={styles.reason}>
                {t(`moderation.report.reasons.${reason}`)}
              </Text>
              <Button
                size="small"
                variant="link"
                label={t('moderation.report.changeReason')}
                onPress={() => setReason(undefined)}
              />
            </View>
            <FormTextField
              control={control}
              name="details"
              label={t('moderation.report.details')}
              hint={t('moderation.report.anonymity')}
              multiline
              maxLength={MAX_DETAILS_LENGTH}
            />
          </>
        ) : (
          <>
            <Text variant="small" color={colors.hint} style={styles.question}>
              {t('moderation.report.question')}
            </Text>
            {REASONS[targetType].map(value => (
              <ListRow
                key={value}
                label={t(`moderation.report.reasons.${value}`)}
                onPress={() => setReason(value)}
              />
            ))}
          </>
        )}
      </ScrollView>
      {reason && (
        <Button
          label={t('moderation.report.send')}
          loading={isLoading}
          testID="report-button-send"
          onPress={() => sendReport({ targetType, targetId, reason, ...getValues() })}
          style={styles.sendButton}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  question: { marginBottom: spacing.xs },
  reasonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  reason: { flex: 1 },
  sendButton: { marginTop: spacing.lg, marginHorizontal: spacing.lg },
});
