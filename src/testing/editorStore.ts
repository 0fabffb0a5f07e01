import '../translations/i18n';
import { createDocument } from '../artwork/layerFactory';
import { setCatalogue } from '../store/catalogueSlice';
import { openDocument } from '../store/editorSlice';
import { createStore } from '../store/store';
import { createCatalogue } from './catalogueFixtures';
import { createFakeServices } from './fakeServices';
import { PACKAGE_FONTS, readPackageFont } from './fonts';
import { AREA } from './layers';

export const KIDS_AREA = { x: 480, y: 300, w: 240, h: 280 };

const createStyle = (id, area) => ({
  id,
  name: id,
  printArea: { front: area, back: area },
  pixelsPerCm: 14,
  active: true,
});

const createColor = styleId => ({
  id: `${styleId}-white`,
  styleId,
  name: 'White',
  hex: '#FFFFFF',
  frontMockupUrl: '/mockups/front.webp',
  backMockupUrl: '/mockups/back.webp',
  frontThumbUrl: '/mockups/front.webp',
  backThumbUrl: '/mockups/back.webp',
  active: true,
});

let storeCount = 0;

function createEditorCatalogue() {
  // Parsed fonts are cached by URL, so each store has its own URLs.
  const directory = `/fonts/${storeCount++}`;
  const fonts = PACKAGE_FONTS.map(font => ({
    ...font,
    fileUrl: `${directory}/${font.id}`,
    active: true,
  }));
  return createCatalogue({
    styles: [createStyle('adult', AREA), createStyle('kids', KIDS_AREA)],
    styleColors: [createColor('adult'), createColor('kids')],
    fonts: fonts.filter(font => font.category !== 'fallback'),
    fallbackFonts: fonts.filter(font => font.category === 'fallback'),
  });
}

/** A store with `layers` open on the front. `waitForFont(fontId)` can delay or fail a download. */
export function createEditorStore(layers = [], waitForFont = async _fontId => {}) {
  const services = createFakeServices();
  services.files.downloadFile = async (url, path) => {
    const fontId = url.split('/').at(-1);
    await waitForFont(fontId);
    services.files.contents.set(path, readPackageFont(fontId));
  };
  const store = createStore(services);
  store.dispatch(setCatalogue({ content: createEditorCatalogue(), etag: 'etag' }));
  const front = { filterId: null, layers: layers.map((layer, z) => ({ ...layer, z })) };
  const document = { ...createDocument('adult', 'adult-white'), front };
  store.dispatch(openDocument({ draftId: 'draft', document }));
  return {
    services,
    store,
    dispatch: store.dispatch,
    getEditor: () => store.getState().editor,
    getLayers: () => store.getState().editor.document.front.layers,
  };
}
