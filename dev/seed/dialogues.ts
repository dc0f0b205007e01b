import {CLINIC_DIALOGUE} from './scripts/clinic';
import {IMMIGRATION_DIALOGUE} from './scripts/immigration';
import {SCHOOL_DIALOGUE} from './scripts/school';
import type {Dialogue} from './scripts/types';

/** Model-translated into every language of the Riverside and Harbor institutions. */
export const DIALOGUES: Dialogue[] = [
  CLINIC_DIALOGUE,
  IMMIGRATION_DIALOGUE,
  SCHOOL_DIALOGUE,
];
