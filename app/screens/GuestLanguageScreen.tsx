import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {LanguageScope} from '../components/common/LanguageScope';
import {GuestLanguageForm} from '../components/rooms/GuestLanguageForm';
import {useInterfaceLanguage} from '../context/LanguageContext';
import {useServices} from '../context/ServicesContext';
import {useFormatters} from '../hooks/useFormatters';
import type {ScreenProps} from '../navigation/types';
import {findGuestLanguage} from '../utils/guestLanguage';

/** The guest's language picker, which shows itself in the selected language. */
export function GuestLanguageScreen({
  route: {params: room},
}: ScreenProps<'GuestLanguage'>) {
  const services = useServices();
  const displayLanguage = useInterfaceLanguage().tag;
  const {formatLanguageName} = useFormatters();
  const [phoneTag] = useState(() =>
    findGuestLanguage(room.languages, services.getPreferredLanguageTags()),
  );
  const [selectedTag, setSelectedTag] = useState(phoneTag);
  // The preselected language comes first, so that it is visible without scrolling.
  const languages = phoneTag
    ? [phoneTag, ...room.languages.filter(tag => tag !== phoneTag)]
    : room.languages;

  return (
    <LanguageScope
      language={selectedTag ?? displayLanguage}
      style={styles.screen}>
      <GuestLanguageForm
        room={{...room, languages}}
        selectedTag={selectedTag}
        describeLanguage={formatLanguageName}
        onSelect={setSelectedTag}
      />
    </LanguageScope>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1},
});
