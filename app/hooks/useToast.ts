import {useCallback} from 'react';
import Toast from 'react-native-toast-message';
import type {ToastContent} from '../components/common/ToastHost';
import {useInterfaceLanguage} from '../context/LanguageContext';

export function useToast() {
  const language = useInterfaceLanguage().tag;
  return useCallback(
    (tone: ToastContent['tone'], message: string) => {
      const props: ToastContent = {tone, message, language};
      Toast.show({props});
    },
    [language],
  );
}
