import {useNavigation} from '@react-navigation/native';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useSavedConversationCount} from '../../hooks/useSavedConversationCount';
import {Card} from '../common/Card';
import {ListRow} from '../common/ListRow';

/** The way to History for a guest, who has no Home. Absent until they have saved a conversation. */
export function GuestHistoryRow() {
  const t = useAppTranslation('account');
  const navigation = useNavigation();
  const savedCount = useSavedConversationCount();
  if (!savedCount) {
    return null;
  }
  return (
    <Card>
      <ListRow
        icon="time-outline"
        tone="visitor"
        title={t('home.history')}
        value={t('home.savedCount', {count: savedCount})}
        onPress={() => navigation.navigate('History')}
      />
    </Card>
  );
}
