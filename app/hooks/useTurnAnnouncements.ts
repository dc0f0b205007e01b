import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {getLanguage} from '../../contract/languages';
import {useServices} from '../context/ServicesContext';
import type {SessionView} from '../context/SessionContext';
import {useAppSelector} from '../redux/hooks';
import {selectCanAnnounce} from '../redux/selectors';
import {getListenerLanguage} from '../utils/speakers';

/** Announces each translation once, in its reader's language. */
export function useTurnAnnouncements(view: SessionView): void {
  const {screenReader} = useServices();
  const {t} = useTranslation('session');
  const turns = useAppSelector(state =>
    selectCanAnnounce(state) ? state.session.turns : null,
  );
  const announcedTexts = useRef(new Map<string, string>());

  useEffect(() => {
    turns?.ids.forEach(id => {
      const {speaker, translatedText, revisions} = turns.entities[id];
      const isForThisPhone = !view.isRoom || speaker !== view.ownerSpeaker;
      if (
        !translatedText ||
        !isForThisPhone ||
        announcedTexts.current.get(id) === translatedText
      ) {
        return;
      }
      announcedTexts.current.set(id, translatedText);
      const {code, tag} = getLanguage(getListenerLanguage(view, speaker));
      const revision = revisions.at(-1);
      screenReader.announce(
        revision
          ? `${t(`turn.${revision.kind}`, {lng: code})}: ${translatedText}`
          : translatedText,
        tag,
      );
    });
  }, [screenReader, t, turns, view]);
}
