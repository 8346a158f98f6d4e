import { createInstance, type i18n as I18n } from 'i18next';

import { INTERFACE_LANGUAGES, type InterfaceLanguage } from '@/lib/settings';

import type { Message } from './message';
import { STRINGS } from './strings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: { [Area in keyof typeof STRINGS]: Record<keyof (typeof STRINGS)[Area], string> };
    };
  }
}

function listResourceEntries(key: string, text: Message[InterfaceLanguage]): [string, string][] {
  if (typeof text === 'string') return [[key, text]];
  return [
    [`${key}_one`, text.one],
    [`${key}_other`, text.other],
  ];
}

function createResource(language: InterfaceLanguage): Record<string, string> {
  const entries = Object.entries(STRINGS).flatMap(([area, messages]) =>
    Object.entries<Message>(messages).flatMap(([key, message]) =>
      listResourceEntries(`${area}.${key}`, message[language]),
    ),
  );
  return Object.fromEntries(entries);
}

export function createI18n(language: InterfaceLanguage): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    resources: Object.fromEntries(
      INTERFACE_LANGUAGES.map((code) => [code, { translation: createResource(code) }]),
    ),
    initAsync: false,
    // React Native renders strings as text; code that builds HTML escapes them itself.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
