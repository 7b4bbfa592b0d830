import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';
import { useTheme } from 'react-native-paper';
import { usePlanner } from '../contexts/PlannerContext';
import { useWording } from '../contexts/WordingContext';
import { AllTasks } from './AllTasks';
import { Settings } from './Settings';
import { Today } from './Today';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, animation: 'none', cardStyle: { flex: 1 } };

export function ScreenStack() {
  const { t } = useWording();
  const { colors } = useTheme();
  const { lastOpened } = usePlanner();
  const navigation = useNavigationContainerRef();

  useEffect(
    () => lastOpened.subscribe(() => navigation.canGoBack() && navigation.goBack()),
    [lastOpened, navigation],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } }}
      documentTitle={{ formatter: () => t('app.name') }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Today" component={Today} />
        <Stack.Screen name="AllTasks" getComponent={() => AllTasks} />
        <Stack.Screen name="Settings" getComponent={() => Settings} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
