import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import auth from './en/auth.json';
import checkout from './en/checkout.json';
import common from './en/common.json';
import create from './en/create.json';
import design from './en/design.json';
import editor from './en/editor.json';
import feed from './en/feed.json';
import legal from './en/legal.json';
import library from './en/library.json';
import moderation from './en/moderation.json';
import orders from './en/orders.json';
import product from './en/product.json';
import profile from './en/profile.json';
import save from './en/save.json';
import settings from './en/settings.json';

const translation = {
  auth,
  checkout,
  common,
  create,
  design,
  editor,
  feed,
  legal,
  library,
  moderation,
  orders,
  product,
  profile,
  save,
  settings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  // React Native renders strings as text, so HTML escaping would show as entities.
  interpolation: { escapeValue: false },
});
