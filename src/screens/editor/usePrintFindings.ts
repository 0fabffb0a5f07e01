import { useEffect, useMemo, useState } from 'react';
import { checkPrint, type PrintFinding } from '../../artwork/printCheck';
import { listMissingCharacters } from '../../artwork/text/fontFallback';
import type { DesignDocument } from '../../artwork/types';
import { useCatalogue } from '../../hooks/useCatalogue';
import { selectOpenDesign } from '../../store/editorSelectors';
import { loadLayerFonts } from '../../store/editorTextThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { AppThunk } from '../../store/store';

type CharactersByLayerId = Map<string, string[]>;

function findMissingCharacters(document: DesignDocument): AppThunk<Promise<CharactersByLayerId>> {
  return async dispatch => {
    const missingCharacters: CharactersByLayerId = new Map();
    const layers = [...document.front.layers, ...document.back.layers];
    for (const layer of layers.filter(candidate => candidate.type === 'text')) {
      const fonts = await dispatch(loadLayerFonts(layer));
      const characters = fonts ? listMissingCharacters(layer, fonts) : [];
      if (characters.length > 0) {
        missingCharacters.set(layer.id, characters);
      }
    }
    return missingCharacters;
  };
}

/** Returns the print check's findings for both sides of the open document. */
export function usePrintFindings(): PrintFinding[] {
  const dispatch = useAppDispatch();
  const { filtersById } = useCatalogue();
  const design = useAppSelector(selectOpenDesign);
  const [missingCharacters, setMissingCharacters] = useState<CharactersByLayerId>();

  useEffect(() => {
    let isCurrent = true;
    if (design) {
      void dispatch(findMissingCharacters(design.document)).then(result => {
        if (isCurrent) {
          setMissingCharacters(result.size > 0 ? result : undefined);
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, design]);

  return useMemo(() => {
    const options = { filtersById, missingCharacters };
    return design ? checkPrint(design.document, design.style, design.color, options) : [];
  }, [design, filtersById, missingCharacters]);
}
