import { nanoid } from '@reduxjs/toolkit';
import { useState } from 'react';
import { DARK_INK, getContrastingInk, LIGHT_INK } from '../../artwork/color';
import { getInkBounds } from '../../artwork/geometry';
import { createBlankText } from '../../artwork/layerFactory';
import type { TextLayerSource } from '../../artwork/text/fitText';
import { checkLayerCapacity } from '../../store/editorLayerThunks';
import type { OpenDesign } from '../../store/editorSelectors';
import { revertEditGroup } from '../../store/editorSlice';
import { cancelLayerText, setLayerText, type TextProblem } from '../../store/editorTextThunks';
import { useAppDispatch } from '../../store/hooks';

/** The free height that a new line of text needs, in em. */
const NEW_TEXT_HEIGHT = 1.3;

/** A run of typing. Each keystroke lays the text out again from `source`, so shrinking reverses. */
export interface TextEntry {
  source: TextLayerSource;
  groupKey: string;
  text: string;
  problem: TextProblem | null;
  isLoading: boolean;
  /** Done was pressed while a font was loading. */
  isFinishing?: boolean;
}

/** With such a problem the typed text is not in the document, and finishing would lose it. */
function isBlocking(problem?: TextProblem | null): boolean {
  return !!problem && problem.kind !== 'missingCharacters';
}

function createEntry(source: TextLayerSource): TextEntry {
  return { source, groupKey: nanoid(), text: source.text, problem: null, isLoading: false };
}

/** Returns text that contrasts with the shirt, below or above the side's ink if there is room. */
function createNewText({ area, color, side }: OpenDesign): TextLayerSource {
  const colorHex = getContrastingInk(color.hex);
  const outlineColorHex = colorHex === DARK_INK ? LIGHT_INK : DARK_INK;
  const text = { ...createBlankText(area), colorHex, outlineColorHex, z: side.layers.length };
  if (side.layers.length === 0) {
    return text;
  }
  const height = text.fontSize * NEW_TEXT_HEIGHT;
  const { top: inkTop, bottom: inkBottom } = getInkBounds(side.layers);
  if (inkBottom + height <= area.h) {
    return { ...text, y: inkBottom + height / 2 };
  }
  return inkTop >= height ? { ...text, y: inkTop - height / 2 } : text;
}

export function useTextEntry(design: OpenDesign, startWithText: boolean) {
  const dispatch = useAppDispatch();
  const [entry, setEntry] = useState(() =>
    startWithText ? createEntry(createNewText(design)) : null,
  );
  const canFinish = !isBlocking(entry?.problem);

  async function changeText(text: string): Promise<void> {
    if (entry) {
      setEntry({ ...entry, text, isLoading: true, isFinishing: false });
      const problem = await dispatch(setLayerText(entry.source, text, entry.groupKey));
      setEntry(current => {
        if (current?.text !== text) {
          return current;
        }
        const isFinished = current.isFinishing && !isBlocking(problem);
        return isFinished ? null : { ...current, problem, isLoading: false };
      });
    }
  }

  return {
    entry,
    canFinish,
    changeText,
    editText: (source: TextLayerSource) => setEntry(createEntry(source)),
    addText() {
      if (dispatch(checkLayerCapacity())) {
        setEntry(createEntry(createNewText(design)));
      }
    },
    finishEntry() {
      if (canFinish) {
        setEntry(current => (current?.isLoading ? { ...current, isFinishing: true } : null));
      }
    },
    cancelEntry() {
      if (entry) {
        cancelLayerText(entry.source.id);
        dispatch(revertEditGroup(entry.groupKey));
        setEntry(null);
      }
    },
  };
}
