// One namespace per feature, each an English file and a Turkish one with the same keys.
import * as en from './en';
import * as tr from './tr';

export const resources = { en: { ...en }, tr: { ...tr } satisfies Record<keyof typeof en, object> };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.en;
  }
}
