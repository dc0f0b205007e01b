import {useEffect, useRef} from 'react';
import {useInterfaceLanguage} from '../context/LanguageContext';
import {useServices} from '../context/ServicesContext';
import {useAppSelector} from '../redux/hooks';
import {selectCanAnnounce} from '../redux/selectors';

/** Has the screen reader speak `message` once when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const {screenReader} = useServices();
  const {tag} = useInterfaceLanguage();
  const canAnnounce = useAppSelector(selectCanAnnounce);
  const lastMessage = useRef<string>(undefined);
  useEffect(() => {
    if (canAnnounce && message !== lastMessage.current) {
      lastMessage.current = message;
      if (message) {
        screenReader.announce(message, tag);
      }
    }
  }, [canAnnounce, message, screenReader, tag]);
}
