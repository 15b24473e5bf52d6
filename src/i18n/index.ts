import { getLocales } from 'expo-localization';
import { I18n, type TranslateOptions } from 'i18n-js';

import { en } from './en';

/** The dotted path of every string and every plural group (an object with `other`) in `Tree`. */
type KeyPath<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${KeyPath<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeyPath<typeof en>;

const i18n = new I18n(
  { en },
  { defaultLocale: 'en', enableFallback: true, locale: getLocales()[0].languageCode ?? 'en' },
);

export function t(key: TranslationKey, options?: TranslateOptions): string {
  return i18n.t(key, options);
}
