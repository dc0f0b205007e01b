import {z} from 'zod/v3';
import type {InstitutionProfile} from '../../../contract/institution';
import {
  findLanguage,
  getLanguage,
  type Language,
} from '../../../contract/languages';
import {MAX_TEXT_LENGTH} from '../../../contract/limits';
import {createRefusal} from './refusal';

export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .min(1, 'is empty')
    .refine(
      text => text.length <= maxLength,
      text => ({message: `length ${text.length} exceeds ${maxLength}`}),
    );
}

export const textSchema = createTextSchema(MAX_TEXT_LENGTH);

export const idSchema = createTextSchema(128);

export const roomIdSchema = z.string().uuid('is not a UUID');

export const languageTagSchema = createTextSchema(35);

const formatIssue: z.ZodErrorMap = (issue, {defaultError}) => {
  switch (issue.code) {
    case 'invalid_type':
      return {
        message: `has type ${issue.received}, expected ${issue.expected}`,
      };
    case 'invalid_enum_value':
      return {message: `is not one of ${issue.options.join(', ')}`};
    default:
      return {message: `is invalid: ${defaultError}`};
  }
};

export function parseRequest<Schema extends z.ZodTypeAny>(
  schema: Schema,
  data: unknown,
): z.output<Schema> {
  const result = schema.safeParse(data, {errorMap: formatIssue});
  if (!result.success) {
    const [{path, message}] = result.error.issues;
    throw createRefusal(
      'invalidArgument',
      `${path[0] ?? 'request'} ${message}`,
    );
  }
  return result.data;
}

/** Returns the institution's own entry for `tag`, which can differ from it in region. */
export function requireListedLanguage(
  institution: InstitutionProfile,
  parameterName: string,
  tag: string,
): Language {
  const code = findLanguage(tag)?.code;
  const language = institution.languages
    .map(getLanguage)
    .find(listed => listed.code === code);
  if (!language) {
    throw createRefusal(
      'invalidArgument',
      `${parameterName} "${tag}" is not in the institution's languages (${institution.languages.join(', ')})`,
    );
  }
  return language;
}
