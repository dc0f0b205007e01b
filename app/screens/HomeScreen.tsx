import {StyleSheet, View} from 'react-native';
import {AccountProblemBanner} from '../components/account/AccountProblemBanner';
import {Button} from '../components/common/Button';
import {Card} from '../components/common/Card';
import {ListRow} from '../components/common/ListRow';
import {Screen} from '../components/common/Screen';
import {RecoveryPrompt} from '../components/history/RecoveryPrompt';
import {ActionTile} from '../components/home/ActionTile';
import {HomeHeader} from '../components/home/HomeHeader';
import {LanguagePairCard} from '../components/home/LanguagePairCard';
import {LayoutPreview} from '../components/home/LayoutPreview';
import {useAppTranslation} from '../hooks/useAppTranslation';
import {useSavedConversationCount} from '../hooks/useSavedConversationCount';
import type {ScreenProps} from '../navigation/types';
import {useAppSelector} from '../redux/hooks';
import {
  selectLanguagePair,
  selectOnePhoneSessionOptions,
} from '../redux/selectors';

export function HomeScreen({navigation}: ScreenProps<'Home'>) {
  const t = useAppTranslation('account');
  const staff = useAppSelector(state => state.account.staff);
  const pair = useAppSelector(selectLanguagePair);
  const sessionOptions = useAppSelector(selectOnePhoneSessionOptions);
  const savedCount = useSavedConversationCount();
  if (!staff || !pair || !sessionOptions) {
    return null;
  }

  return (
    <Screen header={<HomeHeader institutionName={staff.profile.name} />}>
      <AccountProblemBanner />
      <LayoutPreview pair={pair} />
      <LanguagePairCard pair={pair} languages={staff.profile.languages} />
      <Button
        icon="chatbubbles"
        label={t('home.start')}
        onPress={() => navigation.navigate('Session', sessionOptions)}
      />
      <View style={styles.tiles}>
        <ActionTile
          icon="qr-code-outline"
          title={t('home.hostRoom')}
          description={t('home.hostRoomDescription')}
          onPress={() => navigation.navigate('HostRoom')}
        />
        <ActionTile
          icon="scan-outline"
          title={t('home.joinRoom')}
          description={t('home.joinRoomDescription')}
          onPress={() => navigation.navigate('JoinRoom')}
        />
      </View>
      <Card>
        <ListRow
          icon="time-outline"
          title={t('home.history')}
          value={
            savedCount ? t('home.savedCount', {count: savedCount}) : undefined
          }
          onPress={() => navigation.navigate('History')}
        />
      </Card>
      <RecoveryPrompt ownerId={staff.uid} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: 12},
});
