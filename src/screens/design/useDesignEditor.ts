import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';
import { useOpenEditor } from '../../hooks/useOpenEditor';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useToast } from '../../hooks/useToast';
import { designApi } from '../../services/api/designApi';
import type { DesignDetail } from '../../services/api/generatedApi';

export interface DesignEditor {
  isOpening: boolean;
  openOriginal: () => void;
  /** Makes a private copy on the server, then opens it. */
  openRemix: () => void;
}

export function useDesignEditor(designId: string): DesignEditor {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const { showToast, showError } = useToast();
  const { editDesign } = useOpenEditor();
  const { currentData, refetch } = designApi.endpoints.getDesign.useQuery({ designId });
  const [remixDesign] = designApi.endpoints.remixDesign.useMutation();
  const [isOpening, setIsOpening] = useState(false);
  // Retries repeat the key until one of them succeeds.
  const [remixKey, setRemixKey] = useState(() => uuid.v4());

  async function openEditor(loadDesign: () => Promise<DesignDetail>): Promise<void> {
    setIsOpening(true);
    try {
      const design = await loadDesign();
      if (navigation.isFocused()) {
        await editDesign(design);
      }
    } catch (error) {
      showError(error);
    }
    setIsOpening(false);
  }

  async function createRemix(): Promise<DesignDetail> {
    const remix = await remixDesign({ designId, 'Idempotency-Key': remixKey }).unwrap();
    setRemixKey(uuid.v4());
    showToast(t('design.remix.created'));
    return remix;
  }

  return {
    isOpening,
    openOriginal: () => void openEditor(async () => currentData ?? refetch().unwrap()),
    openRemix: () => requireSignIn(() => void openEditor(createRemix)),
  };
}
