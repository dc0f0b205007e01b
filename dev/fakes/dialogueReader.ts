import type {PreferenceRepository} from '../../app/services/interfaces/preferences';
import type {Speaker} from '../../app/types/conversation';
import {getAllowedPair} from '../../app/utils/languagePair';
import {getLanguage, isSameLanguage} from '../../contract/languages';
import {DIALOGUES} from '../seed/dialogues';
import type {DeviceStateStore} from './deviceState';

/** Supplies the line that an unscripted mic press speaks. Each speaker's lines repeat in order. */
export function createDialogueReader(
  deviceState: DeviceStateStore,
  preferences: PreferenceRepository,
) {
  let spokenLineCounts: Record<Speaker, number> = {A: 0, B: 0};

  /** A recognizer knows only the locale. The staff member is whoever speaks "My language". */
  async function getSpeaker(locale: string): Promise<Speaker> {
    const account = await preferences.readStaffAccount();
    const {lastPair} = await preferences.readSettings();
    const pair = account && getAllowedPair(account.profile, lastPair);
    return pair && isSameLanguage(pair.mine, locale) ? 'A' : 'B';
  }

  return {
    selectDialogue(dialogueId: string): void {
      if (!DIALOGUES.some(({id}) => id === dialogueId)) {
        throw new Error(`dialogueId "${dialogueId}" is not in DIALOGUES`);
      }
      spokenLineCounts = {A: 0, B: 0};
      deviceState.update({dialogueId});
    },

    /** In a language that the dialogue lacks, returns the English line with a visible mark. */
    async readNextLine(locale: string): Promise<string> {
      const speaker = await getSpeaker(locale);
      const lines = DIALOGUES.filter(
        ({id}) => id === deviceState.get().dialogueId,
      )
        .flatMap(dialogue => dialogue.lines)
        .filter(line => line.speaker === speaker);
      const {text} = lines[spokenLineCounts[speaker] % lines.length];
      spokenLineCounts[speaker] += 1;
      const {code} = getLanguage(locale);
      return text[code] ?? `[${code}] ${text.en}`;
    },
  };
}
