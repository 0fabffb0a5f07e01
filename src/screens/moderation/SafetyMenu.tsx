import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet, type SheetAction } from '../../components/ActionSheet';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useToast } from '../../hooks/useToast';
import type { DesignSummary, UserSummary } from '../../services/api/generatedApi';
import { socialApi } from '../../services/api/socialApi';
import { ReportSheet } from './ReportSheet';

interface SafetyMenuProps {
  visible: boolean;
  user: UserSummary & { blocked?: boolean };
  /** With a design, the report is about it instead of its owner. */
  design?: DesignSummary;
  onClose: () => void;
  onBlocked?: () => void;
}

/** Report and Block, for another user's profile or design. */
export function SafetyMenu({ visible, user, design, onClose, onBlocked }: SafetyMenuProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const { showToast, showError } = useToast();
  const [blockUser, { isLoading }] = socialApi.endpoints.blockUser.useMutation();
  const [overlay, setOverlay] = useState<'report' | 'block' | null>(null);
  const closeOverlay = () => setOverlay(null);
  const name = user.displayName;
  const targetType = design ? 'design' : 'user';

  async function confirmBlock(): Promise<void> {
    const { error } = await blockUser({ userId: user.id });
    if (error) {
      showError(error);
      return;
    }
    closeOverlay();
    showToast(t('moderation.block.done', { name }));
    if (navigation.isFocused()) {
      onBlocked?.();
    }
  }

  const reportAction: SheetAction = {
    label: t(`moderation.report.title.${targetType}`),
    icon: Flag,
    onPress: () => requireSignIn(() => setOverlay('report')),
  };
  const blockAction: SheetAction = {
    label: t('moderation.block.action', { name }),
    icon: Ban,
    destructive: true,
    onPress: () => requireSignIn(() => setOverlay('block')),
  };
  return (
    <>
      <ActionSheet
        visible={visible}
        title={design?.title ?? name}
        actions={user.blocked ? [reportAction] : [reportAction, blockAction]}
        onClose={onClose}
      />
      <ReportSheet
        visible={overlay === 'report'}
        targetType={targetType}
        targetId={design?.id ?? user.id}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        visible={overlay === 'block'}
        title={t('moderation.block.title', { name })}
        message={t('moderation.block.message')}
        confirmLabel={t('moderation.block.confirm')}
        destructive
        loading={isLoading}
        onConfirm={confirmBlock}
        onClose={closeOverlay}
      />
    </>
  );
}
