import { createInstance } from "i18next";

import en from "@/src/locales/en.json";

import { inBackground } from "./logger";
import { groupDigits } from "./money";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

const starting = i18n.init({
  // Hermes has no Intl.PluralRules, and i18next's built-in rules only apply without a region.
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  interpolation: { escapeValue: false },
});
inBackground("task", starting);
i18n.services.formatter?.add("grouped", groupDigits);

export const t = i18n.t;
