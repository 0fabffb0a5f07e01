import { isLayerInside } from '../../artwork/geometry';
import { createBlankText } from '../../artwork/layerFactory';
import { MAX_DESIGN_GLYPH_COUNT, MAX_GLYPH_COUNT } from '../../artwork/limits';
import { getEffectiveDpi } from '../../artwork/printCheck';
import { createEditorStore, KIDS_AREA } from '../../testing/editorStore';
import { AREA, createBox, createText, PHOTO } from '../../testing/layers';
import {
  duplicateLayer,
  reorderLayer,
  rotateLayer,
  transformLayer,
  zoomLayer,
} from '../editorLayerThunks';
import { showSide, undo } from '../editorSlice';
import { cancelLayerText, restyleText, setFontSize, setLayerText } from '../editorTextThunks';
import { addImageLayer, changeProduct, fixPrintFinding } from '../editorThunks';

const failDownload = () => Promise.reject(new Error('network unavailable'));

/** Holds the download of `slowFontId` until `finishDownload` is called. */
function delayFont(slowFontId) {
  let finishDownload;
  const download = new Promise(resolve => (finishDownload = resolve));
  return { finishDownload, waitForFont: fontId => fontId === slowFontId && download };
}

describe('layers', () => {
  test('a photo is added to the visible side', () => {
    const { dispatch, getEditor } = createEditorStore();
    dispatch(showSide('back'));

    dispatch(addImageLayer(PHOTO));

    expect(getEditor().document).toMatchObject({
      front: { layers: [] },
      back: { layers: [PHOTO] },
    });
  });

  test('a 1200 px photo starts at a size that prints sharply', () => {
    const { dispatch, getLayers } = createEditorStore();

    dispatch(addImageLayer({ ...PHOTO, imageWidth: 1200, imageHeight: 800 }));

    expect(getEffectiveDpi(getLayers()[0], 14)).toBeGreaterThanOrEqual(150);
  });

  test('a new portrait photo has room to rotate', () => {
    const { dispatch, getLayers } = createEditorStore();
    dispatch(addImageLayer({ ...PHOTO, imageWidth: 3000, imageHeight: 4000 }));

    dispatch(rotateLayer(getLayers()[0].id, 15));

    expect(getLayers()[0].rotation).toBe(15);
  });

  test('a 21st layer is refused with a message', () => {
    const { dispatch, getLayers, store } = createEditorStore(
      Array.from({ length: 20 }, () => createBox()),
    );

    dispatch(duplicateLayer(getLayers()[0].id));

    expect(getLayers()).toHaveLength(20);
    expect(store.getState().toast.current.message).toContain('up to 20 layers');
  });

  test('a duplicate is in front and selected', () => {
    const { dispatch, getLayers, getEditor } = createEditorStore([
      createBox({ id: 'a' }),
      createBox(),
    ]);

    dispatch(duplicateLayer('a'));

    expect(getLayers()[2]).toMatchObject({ id: getEditor().selectedLayerId, z: 2 });
  });

  test('reordering renumbers z', () => {
    const { dispatch, getLayers } = createEditorStore([...'abc'].map(id => createBox({ id })));

    dispatch(reorderLayer('a', 2));

    expect(getLayers().map(({ id, z }) => id + z)).toEqual(['b0', 'c1', 'a2']);
  });

  test('a rotation that does not fit is rejected with one haptic', () => {
    const layer = createBox({ id: 'a', width: 400, height: 400 });
    const { dispatch, getLayers, services } = createEditorStore([layer]);

    dispatch(transformLayer('a', { rotation: 10 }));
    dispatch(transformLayer('a', { rotation: 20 }));

    expect(getLayers()).toEqual([layer]);
    expect(services.playHaptic.mock.calls).toEqual([['warning']]);
  });
});

describe('a layer near an edge', () => {
  const layer = createBox({ id: 'a', x: 60 });

  test.each([{ factor: 1.5 }, { rotation: 45 }])('rejects the step %j', transform => {
    const { dispatch, getLayers, getEditor } = createEditorStore([layer]);

    dispatch(transformLayer('a', transform));

    expect(getLayers()).toEqual([layer]);
    expect(getEditor().editRejection).toBe('atEdge');
  });

  test('zooms until it touches the edge', () => {
    const { dispatch, getLayers } = createEditorStore([layer]);

    dispatch(zoomLayer('a', 1));

    expect(getLayers()).toMatchObject([{ x: 60, scale: expect.closeTo(0.6) }]);
  });

  test('rotates until it touches the edge', () => {
    const { dispatch, getLayers } = createEditorStore([layer]);

    dispatch(rotateLayer('a', -45));

    expect(getLayers()).toMatchObject([{ x: 60, rotation: -13 }]);
  });

  test('rejects a larger font size', async () => {
    const text = await createText('Hi', { x: 0 });
    const { dispatch, getLayers } = createEditorStore([text]);

    await dispatch(setFontSize(text, text.fontSize + 2));

    expect(getLayers()).toEqual([text]);
  });

  test('is still enlarged by the fix for very small text', async () => {
    const text = await createText('Hi', { x: 0, fontSize: 8 });
    const { dispatch, getLayers } = createEditorStore([text]);

    await dispatch(fixPrintFinding({ layer: text, fix: { fontSize: 10 } }));

    expect(getLayers()).toMatchObject([{ fontSize: 10 }]);
  });
});

describe('typing', () => {
  test.each(['   ', '\n\t', '\u200B'])('%j is not a layer', async text => {
    const { dispatch, getLayers } = createEditorStore();

    await dispatch(setLayerText(createBlankText(AREA), text));

    expect(getLayers()).toEqual([]);
  });

  test.each([
    ['tooLong', 'a'.repeat(201)],
    ['tooManyGlyphs', '👪'.repeat(200)],
  ])('text that is %s keeps the previous text', async (kind, text) => {
    const layer = await createText('Hello');
    const { dispatch, getLayers } = createEditorStore([layer]);

    expect(await dispatch(setLayerText(layer, text))).toEqual({ kind });
    expect(getLayers()).toEqual([layer]);
  });

  test('a font that cannot be downloaded is reported', async () => {
    const { dispatch } = createEditorStore([], failDownload);

    expect(await dispatch(setLayerText(createBlankText(AREA), 'Hi'))).toEqual({
      kind: 'fontUnavailable',
    });
  });

  test('a slow font does not overwrite later typing', async () => {
    const { finishDownload, waitForFont } = delayFont('heebo');
    const { dispatch, getLayers } = createEditorStore([], waitForFont);
    const source = createBlankText(AREA);
    const slowEdit = dispatch(setLayerText(source, 'שלום'));
    await dispatch(setLayerText(source, 'Hello'));

    finishDownload();
    await slowEdit;

    expect(getLayers()).toMatchObject([{ text: 'Hello' }]);
  });

  test('cancelled typing adds no layer when its font arrives', async () => {
    const { dispatch, getLayers } = createEditorStore();
    const source = createBlankText(AREA);
    const edit = dispatch(setLayerText(source, 'Hello'));

    cancelLayerText(source.id);
    await edit;

    expect(getLayers()).toEqual([]);
  });
});

describe('text style', () => {
  test('a wider font shrinks the text into the area', async () => {
    const layer = await createText('WONDERFUL', { fontSize: 200 });
    const { dispatch, getLayers } = createEditorStore([layer]);

    await dispatch(restyleText(layer.id, { fontId: 'unbounded' }));

    expect(getLayers()[0].fontId).toBe('unbounded');
    expect(isLayerInside(getLayers()[0], AREA)).toBe(true);
  });

  test('a font size that does not fit is rejected', async () => {
    const layer = await createText('WONDERFUL', { fontSize: 200 });
    const { dispatch, getEditor } = createEditorStore([layer]);

    await dispatch(setFontSize(layer, layer.fontSize + 2));

    expect(getEditor()).toMatchObject({ editRejection: 'tooLarge', undoStack: [] });
  });

  test('a move made while a font downloads is kept', async () => {
    const layer = await createText('Hi');
    const { dispatch, getLayers } = createEditorStore([layer]);
    const restyle = dispatch(restyleText(layer.id, { fontId: 'pacifico' }));

    dispatch(transformLayer(layer.id, { y: 400 }));
    await restyle;

    expect(getLayers()).toMatchObject([{ fontId: 'pacifico', y: 400 }]);
  });
});

describe('changeProduct', () => {
  test('a full-width line at the minimum size wraps into a smaller area', async () => {
    const { dispatch, getLayers } = createEditorStore([
      await createText('word '.repeat(40), { fontSize: 8 }),
    ]);

    await dispatch(changeProduct({ styleId: 'kids', colorId: 'kids-white' }));

    expect(isLayerInside(getLayers()[0], KIDS_AREA)).toBe(true);
  });

  test('one undo restores the shirt and its layers', async () => {
    const { dispatch, getEditor } = createEditorStore([createBox({ width: 400 })]);
    const { document } = getEditor();
    await dispatch(changeProduct({ styleId: 'kids', colorId: 'kids-white' }));

    dispatch(undo());

    expect(getEditor().document).toEqual(document);
  });
});

describe('a design at the glyph limit', () => {
  async function createFullStore() {
    const text = await createText('A');
    const layers = Array.from({ length: MAX_DESIGN_GLYPH_COUNT / MAX_GLYPH_COUNT }, (_, z) => ({
      ...text,
      id: `text-${z}`,
      z,
      glyphs: Array(MAX_GLYPH_COUNT).fill(text.glyphs[0]),
    }));
    return { layers, ...createEditorStore(layers) };
  }

  test('refuses more text', async () => {
    const { dispatch } = await createFullStore();

    expect(await dispatch(setLayerText(createBlankText(AREA), 'B'))).toEqual({
      kind: 'designFull',
    });
  });

  test('refuses a duplicate of a text layer', async () => {
    const { dispatch, getLayers, layers } = await createFullStore();

    dispatch(duplicateLayer(layers[0].id));

    expect(getLayers()).toHaveLength(layers.length);
  });

  test('accepts shorter text in an existing layer', async () => {
    const { dispatch, getLayers, layers } = await createFullStore();

    await dispatch(setLayerText(layers[0], 'B'));

    expect(getLayers()[0].text).toBe('B');
  });
});
