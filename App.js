import AsyncStorage from '@react-native-async-storage/async-storage';
import { Root } from './src/screens/Root';
import { deviceClock } from './src/services/deviceClock';
import { createNotifier } from './src/services/notifier/createNotifier';

const device = { storage: AsyncStorage, notifier: createNotifier(deviceClock), clock: deviceClock };

export const App = () => <Root device={device} />;
