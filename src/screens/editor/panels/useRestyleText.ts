import { useRef } from 'react';
import type { TextLayer } from '../../../services/api/generatedApi';
import { findLayer } from '../../../store/editorSelectors';
import { restyleText } from '../../../store/editorTextThunks';
import { useAppStore } from '../../../store/hooks';

type RestyleText = (changes: Partial<TextLayer>, groupKey?: string) => Promise<void>;

/** Restyles a text layer. Text that shrank to fit one choice grows back for the next. */
export function useRestyleText(layerId: string): RestyleText {
  const store = useAppStore();
  const fontSizes = useRef<{ preferred?: number; fitted?: number }>({});

  function getFontSize(): number | undefined {
    const layer = findLayer(store.getState(), layerId)?.layer;
    return layer?.type === 'text' ? layer.fontSize : undefined;
  }

  return async (changes, groupKey) => {
    const { preferred, fitted } = fontSizes.current;
    const fontSize = getFontSize() === fitted ? preferred : getFontSize();
    await store.dispatch(restyleText(layerId, { ...changes, fontSize }, groupKey));
    fontSizes.current = { preferred: fontSize, fitted: getFontSize() };
  };
}
