import {createContext, type PropsWithChildren, useContext} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {useAppSelector} from '../redux/hooks';
import {DARK_THEME, LIGHT_THEME, type Theme} from '../theme/colors';

const ThemeContext = createContext(LIGHT_THEME);

export function ThemeProvider({children}: PropsWithChildren) {
  const mode = useAppSelector(state => state.settings.theme);
  const systemScheme = useColorScheme();
  const isDark = (mode === 'system' ? systemScheme : mode) === 'dark';
  return (
    <ThemeContext value={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
