const { version } = require('./package.json');
const unusedPermissions = require('./plugins/unusedPermissions');

const APP_ID = 'app.dailytaskreminder';
const BLUE = '#1769C2';

// Only a development build needs the network, to reach its bundler.
const network = process.env.DEVELOPMENT_BUILD === '1' ? [] : ['android.permission.INTERNET'];

module.exports = {
  name: 'Daily Task Reminder',
  slug: 'daily-task-reminder',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: BLUE,
    },
    permissions: [
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ],
    blockedPermissions: [...network, ...Object.values(unusedPermissions).flat()],
  },
  web: { output: 'single', favicon: './assets/splash.png' },
  plugins: [
    './plugins/withoutPush',
    './plugins/withStorageRoom',
    ['expo-notifications', { icon: './assets/notification.png', color: BLUE }],
    ['expo-localization', { supportedLocales: ['en', 'tr', 'es'] }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 128,
        backgroundColor: '#F4F6F9',
        dark: { backgroundColor: '#121212' },
      },
    ],
  ],
};
