import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequireSignIn } from '../../hooks/useRequireSignIn';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { toApiError, type ApiError } from '../../services/api/apiError';
import { useDeviceServices } from '../../services/device/deviceServices';
import { selectOpenDraft, type DesignDetails } from '../../store/draftsSlice';
import { useAppStore } from '../../store/hooks';
import { saveDraft, type SaveProgress, type SaveResult } from '../../store/saveThunks';

export interface SaveState {
  progress: SaveProgress | null;
  error: ApiError | null;
}

interface SaveControls extends SaveState {
  startSave: (details: DesignDetails) => void;
  cancelSave: () => void;
}

const IDLE_STATE: SaveState = { progress: null, error: null };

/** Saves the open draft and replaces the editor with the design's detail screen. */
export function useSaveDraft(): SaveControls {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Editor'>['navigation']>();
  const store = useAppStore();
  const services = useDeviceServices();
  const requireSignIn = useRequireSignIn();
  const { showToast } = useToast();
  const controllerRef = useRef<AbortController>(null);
  const [state, setState] = useState(IDLE_STATE);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function showDesign(
    { design, hasReducedImage }: SaveResult,
    editedDesignId: string | null,
  ): void {
    services.playHaptic('success');
    if (hasReducedImage) {
      showToast(t('save.savedSmaller'), 'information');
    } else {
      showToast(t(`save.saved.${design.visibility}`));
    }
    const { routes, index } = navigation.getState();
    const previousParams = routes[index - 1]?.params as { designId?: string } | undefined;
    if (previousParams?.designId === editedDesignId) {
      navigation.popTo('DesignDetail', { designId: design.id });
    } else {
      navigation.replace('DesignDetail', { designId: design.id });
    }
  }

  async function runSave(details: DesignDetails): Promise<void> {
    // The draft is gone if another account signed in meanwhile.
    const draft = selectOpenDraft(store.getState());
    if (!draft) {
      return;
    }
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const reportState = (changes: Partial<SaveState>): void => {
      if (!signal.aborted) {
        setState({ ...IDLE_STATE, ...changes });
      }
    };
    try {
      const result = await store.dispatch(
        saveDraft(
          { ...draft, details },
          { signal, onProgress: progress => reportState({ progress }) },
        ),
      );
      if (!signal.aborted) {
        showDesign(result, draft.designId);
      }
    } catch (cause) {
      const error = toApiError(cause);
      reportState({ error });
      if (error.code === 'session_expired') {
        startSave(details);
      }
    }
  }

  function startSave(details: DesignDetails): void {
    requireSignIn(() => void runSave(details));
  }

  function cancelSave(): void {
    controllerRef.current?.abort();
    setState(IDLE_STATE);
  }

  return { ...state, startSave, cancelSave };
}
