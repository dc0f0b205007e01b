import type {LanguageCode} from '../../contract/languages';
import * as ar from './locales/ar';
import * as bn from './locales/bn';
import * as de from './locales/de';
import * as en from './locales/en';
import * as es from './locales/es';
import * as fa from './locales/fa';
import * as fil from './locales/fil';
import * as fr from './locales/fr';
import * as hi from './locales/hi';
import * as id from './locales/id';
import * as ja from './locales/ja';
import * as km from './locales/km';
import * as ko from './locales/ko';
import * as mn from './locales/mn';
import * as my from './locales/my';
import * as ne from './locales/ne';
import * as pt from './locales/pt';
import * as ru from './locales/ru';
import * as th from './locales/th';
import * as tr from './locales/tr';
import * as uk from './locales/uk';
import * as ur from './locales/ur';
import * as uz from './locales/uz';
import * as vi from './locales/vi';
import * as zhHans from './locales/zh-Hans';
import * as zhHant from './locales/zh-Hant';

/** Every locale has `common`, `session` and `guest`. Only display languages have the other namespaces. */
export const RESOURCES = {
  en,
  ko,
  es,
  fr,
  de,
  pt,
  ru,
  uk,
  tr,
  ar,
  fa,
  ur,
  hi,
  bn,
  ne,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
  ja,
  vi,
  th,
  id,
  fil,
  km,
  my,
  mn,
  uz,
} satisfies Record<LanguageCode, object>;
