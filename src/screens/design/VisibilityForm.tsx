import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SIDE_NAMES } from '../../artwork/types';
import { Button } from '../../components/Button';
import { useToast } from '../../hooks/useToast';
import { designApi } from '../../services/api/designApi';
import type { DesignDetail, DesignSummary } from '../../services/api/generatedApi';
import type { DesignDetails } from '../../store/draftsSlice';
import { spacing } from '../../theme/tokens';
import { VisibilityFields } from '../save/VisibilityFields';

interface VisibilityFormProps {
  design: DesignSummary & Partial<DesignDetail>;
  onSaved: () => void;
}

export function VisibilityForm({ design, onSaved }: VisibilityFormProps) {
  const { t } = useTranslation();
  const { showToast, showError } = useToast();
  const [updateVisibility, { isLoading }] =
    designApi.endpoints.updateDesignVisibility.useMutation();
  const { control, handleSubmit } = useForm<DesignDetails>({
    defaultValues: { visibility: design.visibility, allowRemix: design.allowRemix },
  });
  const hasOnlyStockImages = SIDE_NAMES.every(name =>
    design[name]?.layers.every(layer => layer.type === 'text' || layer.sourceKind === 'stock'),
  );

  async function saveVisibility({ visibility, allowRemix }: DesignDetails): Promise<void> {
    const { error } = await updateVisibility({
      designId: design.id,
      visibilityInput: { visibility, allowRemix },
    });
    if (error) {
      showError(error);
      return;
    }
    onSaved();
    showToast(t(`design.visibility.${visibility}`));
  }

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <VisibilityFields control={control} hasOwnImages={!hasOnlyStockImages} disabled={isLoading} />
      <Button
        label={t('design.visibility.save')}
        loading={isLoading}
        testID="design-button-save"
        onPress={handleSubmit(saveVisibility)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
});
