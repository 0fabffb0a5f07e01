import '../translations/i18n';
import { AxiosError } from 'axios';
import { createDocument } from '../artwork/layerFactory';
import { prepareImage } from '../services/imagePreparation';
import { setCatalogue } from '../store/catalogueSlice';
import { selectOpenDraft } from '../store/draftsSlice';
import { addImageLayer } from '../store/editorThunks';
import { importImage } from '../store/imageThunks';
import { openAccount } from '../store/sessionSlice';
import { createStore } from '../store/store';
import { createCatalogue } from './catalogueFixtures';
import { createImageBytes, writeTemporaryFile } from './fakeImages';
import { setHttpAdapter } from './httpAdapter';
import { AREA, createPhoto } from './layers';

function createImageDocument(image) {
  const layers = [createPhoto(image)];
  return { ...createDocument('tee', 'white'), front: { filterId: null, layers } };
}

export const TEMPLATE = {
  id: 'wave',
  title: 'Wave',
  ...createImageDocument({
    imageId: 'wave',
    imageUrl: '/catalogue/wave.webp',
    sourceKind: 'stock',
  }),
};

export function createSavedDesign(signature = 'valid') {
  const imageUrl = `/media/saved-upload.webp?signature=${signature}`;
  return {
    id: 'saved-design',
    title: 'Holiday',
    visibility: 'public',
    allowRemix: true,
    ...createImageDocument({ imageId: 'saved-upload', imageUrl, sourceKind: 'album' }),
  };
}

const CATALOGUE = createCatalogue({
  styles: [
    {
      id: 'tee',
      name: 'Tee',
      active: true,
      pixelsPerCm: 13,
      printArea: { front: AREA, back: AREA },
    },
  ],
  styleColors: [
    {
      id: 'white',
      styleId: 'tee',
      name: 'White',
      hex: '#FFFFFF',
      active: true,
      frontThumbUrl: '/catalogue/tee.webp',
    },
  ],
  templates: [TEMPLATE],
});

/** Requires fake timers, which also keep the API cache's timers from outliving a test. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

export async function signIn(store, accountId = 'ana') {
  store.dispatch(openAccount({ token: 'token', account: { id: accountId } }));
  await flushPromises();
}

/** Returns a new store on the existing storage and files, as after a restart of the app. */
export async function launchStore(services, accountId = 'ana') {
  await flushPromises();
  const store = createStore(services);
  store.dispatch(setCatalogue({ content: CATALOGUE, etag: '1' }));
  await signIn(store, accountId);
  return store;
}

/** Adds an album photo to the open draft and returns its layer. */
export async function addPhoto(store, services, size = { width: 60, height: 40 }) {
  const uri = writeTemporaryFile(services, createImageBytes(size));
  const prepared = await prepareImage(services, { uri, mimeType: 'image/png' });
  store.dispatch(addImageLayer(await store.dispatch(importImage(prepared, 'album'))));
  await flushPromises();
  return selectOpenDraft(store.getState()).document.front.layers.at(-1);
}

export function createHttpError(status, code, fields = {}) {
  const response = { status, data: { code, message: `Message of ${code}.`, ...fields } };
  return new AxiosError(code, undefined, undefined, undefined, response);
}

/** Answers the store's requests with the returned mocks, which receive the axios configuration. */
export function mockDesignServer(store) {
  let uploadCount = 0;
  const server = {
    uploadMedia: jest.fn(async () => ({ id: `upload-${++uploadCount}` })),
    createDesign: jest.fn(async ({ body }) => ({ ...body, id: 'new-design' })),
    getDesign: jest.fn(async () => createSavedDesign()),
    updateDesign: jest.fn(async ({ body }) => ({ ...createSavedDesign(), ...body })),
  };
  const handlers = {
    'post /media': server.uploadMedia,
    'post /designs': server.createDesign,
    'get /designs/saved-design': server.getDesign,
    'put /designs/saved-design': server.updateDesign,
    'patch /designs/saved-design': server.updateDesign,
  };
  setHttpAdapter(store, async config => {
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    return { data: await handlers[`${config.method} ${config.url}`]({ ...config, body }) };
  });
  return server;
}
