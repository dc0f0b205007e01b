import {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ServicesContext} from './app/context/ServicesContext';
import {ThemeProvider} from './app/context/ThemeContext';
import {createI18n} from './app/i18n/createI18n';
import {AppRoot} from './app/navigation/AppRoot';
import {createAppStore} from './app/redux/store';
import type {Services} from './app/services/interfaces';

export default function App({services}: {services: Services}) {
  const [store] = useState(() => createAppStore(services));
  const [i18n] = useState(createI18n);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <AppRoot />
              </ThemeProvider>
            </I18nextProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
