import {useEffect} from 'react';
import {useInterfaceLanguage} from '../context/LanguageContext';
import {useServices} from '../context/ServicesContext';
import {useAppSelector} from '../redux/hooks';

/** Has the screen reader speak `message` when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const {screenReader} = useServices();
  const {tag} = useInterfaceLanguage();
  const isEnabled = useAppSelector(state => state.device.isScreenReaderEnabled);
  useEffect(() => {
    if (isEnabled && message) {
      screenReader.announce(message, tag);
    }
  }, [isEnabled, message, screenReader, tag]);
}
