import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../hooks/useToast';
import { designApi } from '../../services/api/designApi';
import type { DesignSummary } from '../../services/api/generatedApi';
import { VisibilityForm } from './VisibilityForm';

export type OwnerOverlay = 'menu' | 'visibility' | 'delete' | null;

interface OwnerMenuProps {
  design: DesignSummary;
  overlay: OwnerOverlay;
  onOverlayChange: (overlay: OwnerOverlay) => void;
  onEdit: () => void;
}

export function OwnerMenu({ design, overlay, onOverlayChange, onEdit }: OwnerMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast, showError } = useToast();
  const [deleteDesign, { isLoading }] = designApi.endpoints.deleteDesign.useMutation();
  const closeOverlay = () => onOverlayChange(null);

  async function confirmDeletion(): Promise<void> {
    const { error } = await deleteDesign({ designId: design.id });
    if (error) {
      showError(error);
      return;
    }
    showToast(t('design.delete.done'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <>
      <ActionSheet
        visible={overlay === 'menu'}
        title={design.title}
        onClose={closeOverlay}
        actions={[
          { label: t('design.editDesign'), icon: Pencil, onPress: onEdit },
          {
            label: t('design.visibility.change'),
            icon: Eye,
            onPress: () => onOverlayChange('visibility'),
          },
          {
            label: t('design.delete.action'),
            icon: Trash,
            destructive: true,
            testID: 'design-button-delete',
            onPress: () => onOverlayChange('delete'),
          },
        ]}
      />
      <Sheet
        visible={overlay === 'visibility'}
        title={t('design.visibility.title')}
        onClose={closeOverlay}
      >
        <VisibilityForm design={design} onSaved={closeOverlay} />
      </Sheet>
      <ConfirmDialog
        visible={overlay === 'delete'}
        title={t('design.delete.title')}
        message={t('design.delete.message')}
        confirmLabel={t('design.delete.confirm')}
        destructive
        loading={isLoading}
        onConfirm={confirmDeletion}
        onClose={closeOverlay}
      />
    </>
  );
}
