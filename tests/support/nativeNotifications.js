// The native half of expo-notifications, with the habits that its Kotlin and Swift sources show.
const { Platform } = require('react-native');

const isAndroid = Platform.OS === 'android';

const PERMISSIONS = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: false },
  undetermined: {
    status: isAndroid ? 'denied' : 'undetermined',
    granted: false,
    canAskAgain: true,
  },
};

const system = {
  reset(permission, answer) {
    Object.assign(system, {
      permission: PERMISSIONS[permission],
      answer: PERMISSIONS[answer],
      requests: new Map(),
      channels: {},
      tapListeners: new Set(),
      lastResponse: null,
    });
  },
  tap(id) {
    system.lastResponse = { notification: { request: system.requests.get(id) } };
    system.tapListeners.forEach((listener) => listener(system.lastResponse));
  },
};

const asListed = ({ data, ...content }) =>
  isAndroid ? { ...content, dataString: JSON.stringify(data) } : { ...content, data };

const silent = { addListener: () => ({ remove() {} }) };

const modules = {
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      if (!isAndroid && trigger?.timestamp <= Date.now()) throw new Error('The date has passed');
      system.requests.set(identifier, { identifier, content: asListed(content), trigger });
      return identifier;
    },
    getAllScheduledNotificationsAsync: async () => [...system.requests.values()],
    cancelScheduledNotificationAsync: async (id) => void system.requests.delete(id),
    cancelAllScheduledNotificationsAsync: async () => system.requests.clear(),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => system.permission,
    requestPermissionsAsync: async () => (system.permission = system.answer),
  },
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id, { name }) => void (system.channels[id] = name),
  },
  ExpoNotificationsEmitter: {
    addListener(event, listener) {
      if (event === 'onDidReceiveNotificationResponse') system.tapListeners.add(listener);
      return { remove: () => system.tapListeners.delete(listener) };
    },
    emit() {},
    getLastNotificationResponse: () => system.lastResponse,
    clearLastNotificationResponse: () => void (system.lastResponse = null),
  },
  ExpoPushTokenManager: { ...silent, getDevicePushTokenAsync: jest.fn() },
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  ExpoNotificationsHandlerModule: silent,
  ExpoBackgroundNotificationTasksModule: {},
  ExpoBadgeModule: {},
  ExpoNotificationCategoriesModule: {},
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationPresenter: {},
};

// The mark by which Expo knows that a native module is its own event emitter.
for (const [name, native] of Object.entries(modules)) native.__expo_module_name__ = name;

module.exports = { modules, system };
