import AsyncStorage from '@react-native-async-storage/async-storage';
import { Root } from './src/screens/Root';
import { deviceClock } from './src/services/deviceClock';
import { beginLaunch } from './src/services/launch';
import { createNotifier } from './src/services/notifier/createNotifier';

const launch = beginLaunch({
  storage: AsyncStorage,
  notifier: createNotifier(deviceClock),
  clock: deviceClock,
});

export const App = () => <Root launch={launch} />;
