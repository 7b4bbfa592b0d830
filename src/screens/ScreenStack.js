import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTheme } from 'react-native-paper';
import { useWording } from '../contexts/WordingContext';
import { useNotificationTap } from '../hooks/useNotificationTap';
import { AllTasks } from './AllTasks';
import { Settings } from './Settings';
import { Today } from './Today';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, animation: 'none', cardStyle: { flex: 1 } };

export function ScreenStack() {
  const { t } = useWording();
  const { colors } = useTheme();
  const navigation = useNavigationContainerRef();
  useNotificationTap(() => navigation.canGoBack() && navigation.goBack());

  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }}
      documentTitle={{ formatter: () => t('app.name') }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Today" component={Today} />
        <Stack.Screen name="AllTasks" component={AllTasks} />
        <Stack.Screen name="Settings" component={Settings} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
