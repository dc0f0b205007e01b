import type {i18n} from 'i18next';
import type {DisplayLanguage} from '../../../app/types/settings';
import type {Phone} from '../support/phone';

export interface TourContext {
  /** Shows Sign-in, in the variant's size, theme and language. */
  phone: Phone;
  /** Opens a further phone in the same variant. */
  openPhone(): Promise<Phone>;
  /** Returns an interface string in the variant's language, such as `t('account:home.start')`. */
  t: i18n['t'];
  displayLanguage: DisplayLanguage;
  /** Captures or audits what `target` shows now. It defaults to `phone`. */
  inspect(stateName: string, target?: Phone): Promise<void>;
}

/** Walks through related screens and states. The screenshots and the accessibility audit share the tours. */
export type Tour = (context: TourContext) => Promise<void>;
