import {z} from 'zod/v3';
import {findLanguage, type Language} from './languages';

export interface InstitutionProfile {
  id: string;
  name: string;
  /** Canonical tags, at least two, one per catalog language. */
  languages: string[];
  defaultVisitorLanguage: string;
  audioSaveAllowed: boolean;
}

export type InstitutionProblem =
  | {kind: 'invalidField'; field: string}
  | {kind: 'unsupportedLanguage'; tag: string}
  | {kind: 'tooFewLanguages'}
  | {kind: 'defaultLanguageNotListed'; tag: string};

export class InstitutionRecordError extends Error {
  constructor(
    id: string,
    readonly problem: InstitutionProblem,
  ) {
    super(`institutions/${id} is invalid: ${JSON.stringify(problem)}`);
  }
}

const recordSchema = z.object({
  name: z.string().trim().min(1),
  languages: z.array(z.string()),
  defaultVisitorLanguage: z.string().trim().nullish(),
  audioSaveAllowed: z.boolean().nullish(),
});

function parseLanguage(id: string, tag: string): Language {
  const language = findLanguage(tag);
  if (!language) {
    throw new InstitutionRecordError(id, {kind: 'unsupportedLanguage', tag});
  }
  return language;
}

function parseLanguageList(id: string, tags: string[]): Language[] {
  const languages = tags
    .filter(tag => tag.trim() !== '')
    .map(tag => parseLanguage(id, tag))
    .filter(
      ({code}, index, all) =>
        all.findIndex(other => other.code === code) === index,
    );
  if (languages.length < 2) {
    throw new InstitutionRecordError(id, {kind: 'tooFewLanguages'});
  }
  return languages;
}

/** Normalizes an `institutions/{id}` document, which an administrator types in the console. */
export function parseInstitutionRecord(
  id: string,
  data: unknown,
): InstitutionProfile {
  const result = recordSchema.safeParse(data);
  if (!result.success) {
    const field = result.error.issues[0].path.join('.');
    throw new InstitutionRecordError(id, {kind: 'invalidField', field});
  }
  const record = result.data;
  const languages = parseLanguageList(id, record.languages);
  const defaultTag = record.defaultVisitorLanguage || languages[1].tag;
  const defaultCode = parseLanguage(id, defaultTag).code;
  const defaultLanguage = languages.find(({code}) => code === defaultCode);
  if (!defaultLanguage) {
    throw new InstitutionRecordError(id, {
      kind: 'defaultLanguageNotListed',
      tag: defaultTag,
    });
  }
  return {
    id,
    name: record.name,
    languages: languages.map(({tag}) => tag),
    defaultVisitorLanguage: defaultLanguage.tag,
    audioSaveAllowed: record.audioSaveAllowed ?? false,
  };
}
