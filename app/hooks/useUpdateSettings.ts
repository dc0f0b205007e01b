import {useAppDispatch} from '../redux/hooks';
import {updateSettings} from '../redux/thunks/settingsThunks';
import type {Settings} from '../types/settings';
import {useAppTranslation} from './useAppTranslation';
import {useToast} from './useToast';

export function useUpdateSettings() {
  const dispatch = useAppDispatch();
  const t = useAppTranslation('common');
  const showToast = useToast();
  return async (changes: Partial<Settings>) => {
    const isStored = await dispatch(updateSettings(changes));
    if (!isStored) {
      showToast('danger', t('settingNotSaved'));
    }
  };
}
