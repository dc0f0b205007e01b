import {DIALOGUES} from '../../../dev/seed/dialogues';

/** The first lines of the default dialogue, which the fake provider translates. Keyed by language code. */
export const [GREETING, COMPLAINT, ALLERGY_QUESTION] = DIALOGUES[0].lines.map(
  ({text}) => text as Required<typeof text>,
);
