import { createInstance } from "i18next";

import backup from "@/src/locales/backup.json";
import shared from "@/src/locales/en.json";
import imports from "@/src/locales/imports.json";
import ledger from "@/src/locales/ledger.json";
import notes from "@/src/locales/notes.json";
import sheets from "@/src/locales/sheets.json";
import typing from "@/src/locales/typing.json";

import { inBackground } from "./logger";
import { groupDigits } from "./money";

const en = { ...shared, ...backup, ...imports, ...ledger, ...notes, ...sheets, ...typing };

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
