import { Linking, Platform } from 'react-native';
import { createNotifier as createPhoneNotifier } from '../../src/services/notifier/createNotifier.native';
import { createNotifier as createBrowserNotifier } from '../../src/services/notifier/createNotifier.web';
import { modules, system } from '../support/nativeNotifications';
import { aDevice, memoryNotifier } from '../support/standIns';

jest.mock('expo-modules-core', () => {
  const core = jest.requireActual('expo-modules-core');
  const { modules } = require('../support/nativeNotifications');
  return { ...core, requireNativeModule: (name) => modules[name] };
});

const HOUR = 3_600_000;
const words = { title: 'Pills', body: 'Soon' };
const summary = {
  ...words,
  id: 'a',
  kind: 'evening',
  taskId: null,
  fireAt: '2026-03-10T20:00:00.000Z',
  repeat: 'none',
  time: null,
};
const everyDay = {
  ...words,
  id: 'b',
  kind: 'task',
  taskId: 'pills',
  fireAt: '2026-03-11T06:05:00.000Z',
  repeat: 'daily',
  time: '09:05',
};

let clock;
let shownInBrowser;

beforeEach(() => {
  ({ clock } = aDevice());
  shownInBrowser = [];
});

const NOTIFIERS = {
  memory: { create: memoryNotifier, tap: (notifier, item) => notifier.tap(item) },
  phone: {
    create(permission, answer) {
      system.reset(permission, answer);
      return createPhoneNotifier();
    },
    tap: (_, item) => system.tap(item.id),
  },
  browser: {
    create(permission, answer) {
      window.focus = () => {};
      window.Notification = class {
        static permission = permission === 'undetermined' ? 'default' : permission;
        static requestPermission = async () => (window.Notification.permission = answer);
        constructor() {
          shownInBrowser.push(Object.assign(this, { at: new Date().toISOString() }));
        }
      };
      return createBrowserNotifier(clock);
    },
    tap() {
      jest.advanceTimersByTime(HOUR);
      shownInBrowser[0].onclick();
    },
  },
};

describe.each(Object.entries(NOTIFIERS))('the %s Notifier', (_, { create, tap }) => {
  test.each(['granted', 'denied'])('is undetermined until asked, then %s', async (answer) => {
    const notifier = create('undetermined', answer);
    expect(await notifier.getPermissionStatus()).toBe('undetermined');
    expect(await notifier.requestPermission()).toBe(answer);
    expect(await notifier.getPermissionStatus()).toBe(answer);
  });

  test.each(['undetermined', 'denied'])('schedules nothing while %s', async (permission) => {
    const notifier = create(permission);
    expect(await notifier.schedule(summary)).toBe(false);
    expect(await notifier.listScheduled()).toEqual([]);
  });

  test('lists what it was given, replaces an id, and cancels one or all', async () => {
    const notifier = create('granted');
    for (const item of [{ ...summary, body: 'Old' }, everyDay, summary]) {
      expect(await notifier.schedule(item)).toBe(true);
    }
    expect(await notifier.listScheduled()).toEqual([summary, everyDay]);
    await notifier.cancel(summary.id);
    await notifier.cancel('unknown');
    expect(await notifier.listScheduled()).toEqual([everyDay]);
    await notifier.cancelAll();
    expect(await notifier.listScheduled()).toEqual([]);
  });

  test('reports a tapped notification until told to stop', async () => {
    const notifier = create('granted');
    const listener = jest.fn();
    const stop = notifier.onOpened(listener);
    await notifier.schedule(summary);
    tap(notifier, summary);
    stop();
    tap(notifier, summary);
    expect(listener.mock.calls).toEqual([[summary]]);
  });
});

describe('on a phone', () => {
  test('typed triggers reach the native side, and nothing registers for push', async () => {
    const notifier = NOTIFIERS.phone.create('granted');
    const names = { summary: 'Özet', task: 'Görev' };
    await notifier.nameChannels(names);
    await notifier.schedule(summary);
    await notifier.schedule(everyDay);
    expect([...system.requests.values()].map((request) => request.trigger)).toEqual([
      { type: 'date', timestamp: Date.parse(summary.fireAt), channelId: 'summary' },
      { type: 'daily', hour: 9, minute: 5, channelId: 'task' },
    ]);
    expect(system.channels).toEqual(Platform.OS === 'android' ? names : {});
    expect(modules.ExpoPushTokenManager.getDevicePushTokenAsync).not.toHaveBeenCalled();
  });

  test('a tap that started the app is reported once', async () => {
    const notifier = NOTIFIERS.phone.create('granted');
    const listener = jest.fn();
    await notifier.schedule(summary);
    system.tap(summary.id);
    notifier.onOpened(listener)();
    notifier.onOpened(listener)();
    expect(listener.mock.calls).toEqual([[summary]]);
  });

  test('notifications switched off count as denied, and the system settings open', async () => {
    const notifier = NOTIFIERS.phone.create('granted');
    system.permission = { status: 'denied', granted: true, canAskAgain: true };
    expect(await notifier.getPermissionStatus()).toBe('denied');
    await notifier.openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

test('in a browser, a one-time item rings once and a daily one each day', async () => {
  const notifier = NOTIFIERS.browser.create('granted');
  await notifier.schedule(summary);
  await notifier.schedule(everyDay);
  jest.advanceTimersByTime(48 * HOUR);
  expect(shownInBrowser.map(({ at }) => at)).toEqual([
    summary.fireAt,
    everyDay.fireAt,
    '2026-03-12T06:05:00.000Z',
  ]);
});
