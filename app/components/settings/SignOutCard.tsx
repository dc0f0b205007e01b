import {useState} from 'react';
import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {signOut} from '../../redux/thunks/accountThunks';
import {Card} from '../common/Card';
import {ConfirmSheet} from '../common/ConfirmSheet';
import {ListRow} from '../common/ListRow';

export function SignOutCard() {
  const t = useAppTranslation('account');
  const dispatch = useAppDispatch();
  const email = useAppSelector(state => state.account.staff?.email);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card>
      <ListRow
        icon="log-out-outline"
        tone="danger"
        title={t('settings.signOut')}
        description={email}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('settings.signOutTitle')}
          message={t('settings.signOutMessage')}
          confirmLabel={t('settings.signOut')}
          onConfirm={() => dispatch(signOut())}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
