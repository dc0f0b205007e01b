import type {LanguageCode} from '../../../contract/languages';

interface DialogueLine {
  /** A is the staff member, and B is the visitor. */
  speaker: 'A' | 'B';
  text: Partial<Record<LanguageCode, string>>;
}

export interface Dialogue {
  id: string;
  title: string;
  lines: DialogueLine[];
}
