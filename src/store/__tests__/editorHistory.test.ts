import fc from 'fast-check';
import { isLayerInside } from '../../artwork/geometry';
import { createEditorStore } from '../../testing/editorStore';
import { AREA, createBox, PHOTO, PROPERTY_OPTIONS } from '../../testing/layers';
import {
  changeLayer,
  deleteLayer,
  duplicateLayer,
  editSide,
  reorderLayer,
  transformLayer,
} from '../editorLayerThunks';
import { MAX_HISTORY_LENGTH, redo, revertEditGroup, showSide, undo } from '../editorSlice';
import { addImageLayer } from '../editorThunks';

function createMovableBox() {
  const editor = createEditorStore([createBox({ id: 'box', x: 100 })]);
  return {
    ...editor,
    moveBox: (x, groupKey) => editor.dispatch(transformLayer('box', { x }, groupKey)),
    getX: () => editor.getLayers()[0].x,
  };
}

test('edits without a group key are separate steps', () => {
  const { dispatch, moveBox, getX } = createMovableBox();
  moveBox(110);
  moveBox(120);

  dispatch(undo());

  expect(getX()).toBe(110);
});

test('edits with one group key are one step', () => {
  const { dispatch, moveBox, getX } = createMovableBox();
  moveBox(110, 'drag');
  moveBox(120, 'drag');

  dispatch(undo());

  expect(getX()).toBe(100);
});

test('a group that ends where it started leaves no step', () => {
  const { moveBox, getEditor } = createMovableBox();

  moveBox(110, 'drag');
  moveBox(100, 'drag');

  expect(getEditor().undoStack).toEqual([]);
});

test('a group that passes through its start is still one step', () => {
  const { moveBox, getEditor } = createMovableBox();

  [110, 100, 90, 80].forEach(x => moveBox(x, 'drag'));

  expect(getEditor().undoStack).toHaveLength(1);
});

test('an edit that changes nothing leaves no step', () => {
  const { moveBox, getEditor } = createMovableBox();

  moveBox(100);

  expect(getEditor().undoStack).toEqual([]);
});

test('an edit after undo discards the redo steps', () => {
  const { dispatch, moveBox, getX } = createMovableBox();
  moveBox(110);
  dispatch(undo());
  moveBox(130);

  dispatch(redo());

  expect(getX()).toBe(130);
});

test('reverting a group without edits keeps the earlier step', () => {
  const { dispatch, moveBox, getX } = createMovableBox();
  moveBox(110, 'drag');

  dispatch(revertEditGroup('typing'));

  expect(getX()).toBe(110);
});

test('the history keeps only the latest steps', () => {
  const { moveBox, getEditor } = createMovableBox();

  for (let count = 1; count <= MAX_HISTORY_LENGTH + 5; count++) {
    moveBox(100 + count);
  }

  expect(getEditor().undoStack[0].document.front.layers[0].x).toBe(105);
});

test('undo shows the side that it changes', () => {
  const { dispatch, moveBox, getEditor } = createMovableBox();
  moveBox(110);
  dispatch(showSide('back'));

  dispatch(undo());

  expect(getEditor().sideName).toBe('front');
});

describe('any sequence of edits', () => {
  const anyNumber = fc.integer({ min: -180, max: 180 });
  const anyGroupKey = fc.constantFrom(undefined, 'first', 'second');
  const anyEdit = fc
    .tuple(fc.nat(9), anyNumber, anyGroupKey)
    .map(([kind, value, groupKey]) => layers => {
      const layerId = layers[Math.abs(value) % layers.length]?.id;
      return [
        addImageLayer(PHOTO),
        duplicateLayer(layerId),
        deleteLayer(layerId),
        reorderLayer(layerId, value % 3),
        transformLayer(layerId, { x: value * 4, rotation: value }, groupKey),
        transformLayer(layerId, { factor: Math.abs(value) / 60 }, groupKey),
        changeLayer(layerId, { crop: { x: 0, y: 0, w: 0.5, h: 1 } }),
        editSide('front', () => ({ filterId: `filter-${value}` })),
        undo(),
        redo(),
      ][kind];
    });

  function assertAfterEdits(check) {
    const property = fc.property(fc.array(anyEdit, { maxLength: 40, size: 'max' }), edits => {
      const editor = createMovableBox();
      const initialDocument = editor.getEditor().document;
      edits.forEach(createAction => editor.dispatch(createAction(editor.getLayers())));
      check(editor, initialDocument);
    });
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 40 });
  }

  test('is undone to the initial document', () => {
    assertAfterEdits(({ dispatch, getEditor }, initialDocument) => {
      getEditor().undoStack.forEach(() => dispatch(undo()));
      expect(getEditor().document).toEqual(initialDocument);
    });
  });

  test('is restored by redoing every undone step', () => {
    assertAfterEdits(({ dispatch, getEditor }) => {
      const { document, undoStack } = getEditor();
      undoStack.forEach(() => dispatch(undo()));
      undoStack.forEach(() => dispatch(redo()));
      expect(getEditor().document).toEqual(document);
    });
  });

  test('keeps every layer inside the print area', () => {
    assertAfterEdits(({ getLayers }) => {
      expect(getLayers().filter(layer => !isLayerInside(layer, AREA))).toEqual([]);
    });
  });
});
