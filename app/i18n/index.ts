import { createInstance } from "i18next";
import { en } from "./en";

declare module "i18next" {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- Declaration merging requires an interface.
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  showSupportNotice: false,
  // React Native renders strings as text, so HTML escaping would show entities.
  interpolation: { escapeValue: false },
});

export const t = i18n.t;
