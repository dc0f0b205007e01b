import {z} from 'zod/v3';
import {findLanguage} from '../../../contract/languages';

export const languageTagSchema = z
  .string()
  .refine(tag => findLanguage(tag) !== null);
