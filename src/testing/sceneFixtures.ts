import { createImageLayer } from '../artwork/layerFactory';
import { selectCatalogueIndex } from '../store/catalogueIndex';
import { setCatalogue } from '../store/catalogueSlice';
import { createStore } from '../store/store';
import { createCatalogue } from './catalogueFixtures';
import { EFFECTS, FILTERS, SHADERS } from './effects';
import { createFakeServices } from './fakeServices';
import { encodeQuadrantImage } from './pixels';

export const SQUARE_AREA = { x: 0, y: 0, w: 200, h: 200 };

let imageCount = 0;

/** A layer that fills `SQUARE_AREA`. Decoded images are cached by id, so each has its own. */
export function createQuadrantLayer(overrides = {}) {
  const imageId = `quadrants-${imageCount++}`;
  const image = { imageId, imageUrl: `documents/${imageId}`, imageWidth: 64, imageHeight: 64 };
  const placement = { x: 100, y: 100, scale: 1, ...overrides };
  return createImageLayer({ ...image, sourceKind: 'album' }, SQUARE_AREA, placement);
}

export const createSide = (...layers) => ({ filterId: null, layers });

/** Services in which every file is the quadrant image, and a store with the real effects. */
export function createSceneContext() {
  const services = createFakeServices();
  services.files.readFile = jest.fn(async () => encodeQuadrantImage());
  const store = createStore(services);
  const content = createCatalogue({ effects: EFFECTS, filters: FILTERS, shaders: SHADERS });
  store.dispatch(setCatalogue({ content, etag: 'etag' }));
  return { services, store, catalogue: selectCatalogueIndex(store.getState()) };
}
