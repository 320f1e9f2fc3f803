import { de } from './de';
import { en } from './en';

type Catalogue = typeof de;

/** Joins the features' texts for error codes, since any call can return any of them. */
function addErrorTexts(catalogue: Catalogue) {
  const featureErrors = Object.values(catalogue).map((texts) => ('errors' in texts ? texts.errors : {}));
  const errors: Catalogue['common']['errors'] = Object.assign({}, ...featureErrors);
  return { ...catalogue, errors };
}

export const translations = { de: addErrorTexts(de), en: addErrorTexts(en) };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}
