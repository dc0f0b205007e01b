import {StyleSheet, View} from 'react-native';
import {SignInForm} from '../components/account/SignInForm';
import {AppText} from '../components/common/AppText';
import {Card} from '../components/common/Card';
import {ListRow} from '../components/common/ListRow';
import {Logo} from '../components/common/Logo';
import {Screen} from '../components/common/Screen';
import {RecoveryPrompt} from '../components/history/RecoveryPrompt';
import {useAppTranslation} from '../hooks/useAppTranslation';
import type {ScreenProps} from '../navigation/types';
import {GUEST_OWNER_ID} from '../types/conversation';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>) {
  const t = useAppTranslation('account');
  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.topSpace} />
      <View style={styles.brand}>
        <Logo size={76} />
        <AppText role="heading" variant="display" style={styles.name}>
          Maju
        </AppText>
        <AppText color="textMuted">{t('signIn.tagline')}</AppText>
      </View>
      <SignInForm />
      <View style={styles.bottomSpace} />
      <Card>
        <ListRow
          isStrong
          icon="scan-outline"
          tone="visitor"
          title={t('signIn.guestTitle')}
          description={t('signIn.guestDescription')}
          onPress={() => navigation.navigate('JoinRoom')}
          style={styles.guestRow}
        />
      </Card>
      <RecoveryPrompt ownerId={GUEST_OWNER_ID} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: 24},
  topSpace: {flexGrow: 1},
  bottomSpace: {flexGrow: 3},
  brand: {gap: 2, marginBottom: 16},
  name: {marginTop: 18},
  guestRow: {minHeight: 76},
});
