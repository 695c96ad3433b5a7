import { createInstance } from 'i18next';
import annotator from './en/annotator.json';
import common from './en/common.json';
import convert from './en/convert.json';
import fileImport from './en/fileImport.json';
import fileProblems from './en/fileProblems.json';
import files from './en/files.json';
import inspect from './en/inspect.json';
import settings from './en/settings.json';
import share from './en/share.json';
import startup from './en/startup.json';
import upload from './en/upload.json';
import viewer from './en/viewer.json';

const ENGLISH_RESOURCES = {
  annotator,
  common,
  convert,
  fileImport,
  fileProblems,
  files,
  inspect,
  settings,
  share,
  startup,
  upload,
  viewer,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof ENGLISH_RESOURCES;
  }
}

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  defaultNS: 'common',
  resources: { en: ENGLISH_RESOURCES },
  initAsync: false,
  // React Native renders text as text, so HTML escaping would show up in file names.
  interpolation: { escapeValue: false },
});
