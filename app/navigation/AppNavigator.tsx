import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {CloseRoomSheet} from '../components/rooms/CloseRoomSheet';
import {useInterfaceLanguage} from '../context/LanguageContext';
import {useTheme} from '../context/ThemeContext';
import {useReduceMotion} from '../hooks/useReduceMotion';
import {useAppSelector} from '../redux/hooks';
import {selectOwnerId} from '../redux/selectors';
import {ComposeScreen} from '../screens/ComposeScreen';
import {GuestLanguageScreen} from '../screens/GuestLanguageScreen';
import {HistoryDetailScreen} from '../screens/HistoryDetailScreen';
import {HistoryScreen} from '../screens/HistoryScreen';
import {HomeScreen} from '../screens/HomeScreen';
import {HostRoomScreen} from '../screens/HostRoomScreen';
import {JoinRoomScreen} from '../screens/JoinRoomScreen';
import {SessionScreen} from '../screens/SessionScreen';
import {SettingsScreen} from '../screens/SettingsScreen';
import {SignInScreen} from '../screens/SignInScreen';
import type {RootStackParamList} from './types';
import {useDeepLinks} from './useDeepLinks';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function AppNavigator() {
  const theme = useTheme();
  const {direction} = useInterfaceLanguage();
  const isMotionReduced = useReduceMotion();
  const isStaff = useAppSelector(state => state.account.staff !== null);
  const ownerId = useAppSelector(selectOwnerId);
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const {initialState, confirmation} = useDeepLinks(navigationRef);
  const baseTheme = theme.isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={initialState}
      direction={direction}
      documentTitle={{enabled: false}}
      theme={{
        ...baseTheme,
        colors: {...baseTheme.colors, background: theme.background},
      }}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // On iOS 26 the back swipe can start anywhere, and would cancel a held mic or a row swipe.
          fullScreenGestureEnabled: false,
          animation: isMotionReduced ? 'none' : 'default',
        }}>
        {isStaff ? (
          <Stack.Group>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="HostRoom" component={HostRoomScreen} />
          </Stack.Group>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
        {/* The key closes these screens when the owner changes, so no owner sees another's data. */}
        <Stack.Group navigationKey={ownerId}>
          <Stack.Screen name="Session" component={SessionScreen} />
          <Stack.Screen name="History" component={HistoryScreen} />
          <Stack.Screen name="HistoryDetail" component={HistoryDetailScreen} />
          <Stack.Screen name="Compose" component={ComposeScreen} />
          <Stack.Screen name="JoinRoom" component={JoinRoomScreen} />
          <Stack.Screen name="GuestLanguage" component={GuestLanguageScreen} />
        </Stack.Group>
      </Stack.Navigator>
      {confirmation && <CloseRoomSheet {...confirmation} />}
    </NavigationContainer>
  );
}
