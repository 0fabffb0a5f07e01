import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { LayerImage } from '../artwork/layerFactory';
import type { DesignDetail, Template } from '../services/api/generatedApi';
import type { Draft } from '../store/draftsSlice';
import {
  openBlankDraft,
  openDesignDraft,
  openDraft,
  openTemplateDraft,
} from '../store/draftThunks';
import { addImageLayer } from '../store/editorThunks';
import { useAppDispatch } from '../store/hooks';
import { useToast } from './useToast';

export type ImageTarget = 'newDraft' | 'openDraft';

interface EditorOpeners {
  startTextDesign: () => void;
  startTemplate: (template: Template) => void;
  continueDraft: (draft: Draft) => void;
  /** Downloads the design's photos first. Shows its own error and never rejects. */
  editDesign: (design: DesignDetail) => Promise<void>;
  /** Adds a layer and shows the editor in place of the camera or the library. */
  insertImage: (image: LayerImage, target: ImageTarget) => void;
}

/** The ways into the editor. Each requires an open account. */
export function useOpenEditor(): EditorOpeners {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  return useMemo(
    () => ({
      startTextDesign() {
        dispatch(openBlankDraft());
        navigation.navigate('Editor', { startWithText: true });
      },
      startTemplate(template) {
        dispatch(openTemplateDraft(template));
        navigation.navigate('Editor');
      },
      continueDraft(draft) {
        dispatch(openDraft(draft));
        navigation.navigate('Editor');
      },
      editDesign: design =>
        dispatch(openDesignDraft(design)).then(() => navigation.navigate('Editor'), showError),
      insertImage(image, target) {
        if (target === 'newDraft') {
          dispatch(openBlankDraft());
        }
        dispatch(addImageLayer(image));
        if (navigation.getState()?.type === 'tab') {
          navigation.navigate('Editor');
        } else {
          // `popTo` replaces the current screen if the stack has no editor.
          navigation.dispatch(StackActions.popTo('Editor'));
        }
      },
    }),
    [dispatch, navigation, showError],
  );
}
