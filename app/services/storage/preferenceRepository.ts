import {z} from 'zod/v3';
import {
  DEFAULT_SETTINGS,
  DISPLAY_LANGUAGES,
  LAYOUTS,
  MIC_MODES,
  SUBTITLE_SIZES,
  type SubtitleSize,
  THEME_MODES,
} from '../../types/settings';
import type {KeyValueStore} from '../interfaces/device';
import type {PreferenceRepository} from '../interfaces/preferences';
import {languageTagSchema} from './languageTagSchema';

const SETTINGS_KEY = 'v1/settings';
const STAFF_ACCOUNT_KEY = 'v1/staffAccount';

const settingsSchema = z.object({
  subtitleSize: z
    .custom<SubtitleSize>(size => SUBTITLE_SIZES.includes(size))
    .catch(DEFAULT_SETTINGS.subtitleSize),
  layout: z.enum(LAYOUTS).catch(DEFAULT_SETTINGS.layout),
  micMode: z.enum(MIC_MODES).catch(DEFAULT_SETTINGS.micMode),
  autoRead: z.boolean().catch(DEFAULT_SETTINGS.autoRead),
  theme: z.enum(THEME_MODES).catch(DEFAULT_SETTINGS.theme),
  appLanguage: z
    .enum(['system', ...DISPLAY_LANGUAGES])
    .catch(DEFAULT_SETTINGS.appLanguage),
  lastPair: z
    .object({mine: languageTagSchema, visitor: languageTagSchema})
    .nullable()
    .catch(null),
  languagesWithoutRecognizer: z.array(z.string()).catch([]),
});

const staffAccountSchema = z.object({
  uid: z.string(),
  email: z.string(),
  profile: z.object({
    id: z.string(),
    name: z.string(),
    languages: z.array(languageTagSchema).min(2),
    defaultVisitorLanguage: languageTagSchema,
    audioSaveAllowed: z.boolean(),
  }),
});

export function createPreferenceRepository(
  store: KeyValueStore,
): PreferenceRepository {
  /** Returns undefined for a missing or unreadable record, so that it cannot block the launch. */
  async function readJson(key: string): Promise<unknown> {
    try {
      return JSON.parse((await store.getItem(key)) ?? '');
    } catch {
      return undefined;
    }
  }

  return {
    readSettings: async () =>
      settingsSchema.safeParse(await readJson(SETTINGS_KEY)).data ??
      DEFAULT_SETTINGS,
    writeSettings: settings =>
      store.setItem(SETTINGS_KEY, JSON.stringify(settings)),
    readStaffAccount: async () =>
      staffAccountSchema.safeParse(await readJson(STAFF_ACCOUNT_KEY)).data ??
      null,
    writeStaffAccount: account =>
      store.setItem(STAFF_ACCOUNT_KEY, JSON.stringify(account)),
    removeStaffAccount: () => store.removeItem(STAFF_ACCOUNT_KEY),
  };
}
