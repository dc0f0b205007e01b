import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {ErrorBoundary} from '../components/common/ErrorBoundary';
import {LanguageScope} from '../components/common/LanguageScope';
import {ToastHost} from '../components/common/ToastHost';
import {useTheme} from '../context/ThemeContext';
import {useAppDispatch, useAppSelector} from '../redux/hooks';
import {selectDisplayLanguage} from '../redux/selectors';
import {subscribeToDeepLinks} from '../redux/thunks/deepLinkThunks';
import {cleanUpStorage} from '../redux/thunks/historyThunks';
import {restoreState, subscribeToServices} from '../redux/thunks/launchThunks';
import {suspendSession} from '../redux/thunks/sessionThunks';
import {AppNavigator} from './AppNavigator';

export function AppRoot() {
  const dispatch = useAppDispatch();
  const backgroundColor = useTheme().background;
  const isRestored = useAppSelector(state => state.account.isRestored);
  const displayLanguage = useAppSelector(selectDisplayLanguage);

  useEffect(() => dispatch(subscribeToDeepLinks()), [dispatch]);

  useEffect(() => {
    if (!isRestored) {
      dispatch(restoreState());
      return;
    }
    dispatch(cleanUpStorage());
    return dispatch(subscribeToServices());
  }, [dispatch, isRestored]);

  // Until the stored theme is known, the native window's launch color stays visible.
  if (!isRestored) {
    return null;
  }
  return (
    <LanguageScope
      language={displayLanguage}
      style={[styles.root, {backgroundColor}]}>
      <ErrorBoundary onError={() => dispatch(suspendSession())}>
        <AppNavigator />
      </ErrorBoundary>
      <ToastHost />
    </LanguageScope>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
