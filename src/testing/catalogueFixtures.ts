import { setHttpAdapter } from './httpAdapter';

export function createStockPhoto(title, overrides = {}) {
  const id = title.toLowerCase().replaceAll(' ', '-');
  return {
    id,
    title,
    url: `/catalogue/files/${id}.jpg`,
    thumbUrl: `/catalogue/rendered/${id}.webp`,
    width: 2400,
    height: 1600,
    category: 'Animals',
    tags: [],
    author: 'Ana Ruiz',
    license: 'CC0-1.0',
    source: '',
    ...overrides,
  };
}

export function createFont(id, overrides = {}) {
  const fileUrl = `/catalogue/files/${id}.ttf`;
  return {
    id,
    family: id,
    designer: 'Ana Ruiz',
    license: 'OFL-1.1',
    fileUrl,
    active: true,
    ...overrides,
  };
}

export function createCatalogue(overrides = {}) {
  return {
    brands: [],
    styles: [],
    styleColors: [],
    stockPhotos: [],
    fonts: [],
    fallbackFonts: [],
    effects: [],
    filters: [],
    shaders: [],
    templates: [],
    ...overrides,
  };
}

/** Answers every request of `store` with `catalogue`, and returns the mock axios adapter. */
export function mockCatalogueServer(store, catalogue) {
  const adapter = jest.fn(async () => ({ status: 200, headers: { etag: '"1"' }, data: catalogue }));
  setHttpAdapter(store, adapter);
  return adapter;
}
