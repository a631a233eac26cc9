// Hermes has no Intl.PluralRules, which i18next needs for plural keys.
import "intl-pluralrules";

import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";

import calibration from "./en/calibration.json";
import canvas from "./en/canvas.json";
import common from "./en/common.json";
import compare from "./en/compare.json";
import deformity from "./en/deformity.json";
import exportTranslations from "./en/export.json";
import guides from "./en/guides.json";
import image from "./en/image.json";
import imageImport from "./en/imageImport.json";
import implants from "./en/implants.json";
import keyFigures from "./en/keyFigures.json";
import limbTemplate from "./en/limbTemplate.json";
import perspective from "./en/perspective.json";
import planner from "./en/planner.json";
import projects from "./en/projects.json";
import report from "./en/report.json";
import settings from "./en/settings.json";
import bundle from "./en/bundle.json";
import uploads from "./en/uploads.json";
import support from "./en/support.json";
import backup from "./en/backup.json";

const translation = {
  backup,
  support,
  uploads,
  bundle,
  calibration,
  canvas,
  common,
  compare,
  deformity,
  export: exportTranslations,
  guides,
  image,
  imageImport,
  implants,
  keyFigures,
  limbTemplate,
  perspective,
  planner,
  projects,
  report,
  settings,
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "en",
  resources: { en: { translation } },
  initAsync: false,
  // React renders values as text. Code that builds markup escapes them itself.
  interpolation: { escapeValue: false },
});
