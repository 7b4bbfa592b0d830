import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

function expoJson(command, settings) {
  const env = { ...process.env, EXPO_OFFLINE: '1', DEVELOPMENT_BUILD: '', ...settings };
  return JSON.parse(execFileSync('npx', [...command.split(' '), '--json'], { env }));
}

const introspect = (settings) =>
  expoJson('expo config --type introspect', settings)._internal.modResults;

const permissionsIn = ({ android }, { removed }) =>
  android.manifest.manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name']);

function askedByLibraries() {
  const installed = execFileSync('npm', ['ls', '--all', '--parseable']).toString().split('\n');
  return installed
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter((manifest) => existsSync(manifest))
    .flatMap((manifest) => [
      ...readFileSync(manifest, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

const INTERNET = 'android.permission.INTERNET';
const release = introspect();

test('a release has no network permission and no cloud backup', () => {
  expect(permissionsIn(release, { removed: true })).toContain(INTERNET);
  expect(release.android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('with the libraries’ manifests merged in, only the permissions of reminders are left', () => {
  expect(askedByLibraries()).toContain(INTERNET);
  const asked = new Set([...permissionsIn(release, { removed: false }), ...askedByLibraries()]);
  permissionsIn(release, { removed: true }).forEach((name) => asked.delete(name));
  expect([...asked].sort()).toEqual(
    ['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED', 'SCHEDULE_EXACT_ALARM', 'VIBRATE'].map(
      (name) => `android.permission.${name}`,
    ),
  );
});

test('a development build can opt in to the network', () => {
  expect(permissionsIn(introspect({ DEVELOPMENT_BUILD: '1' }), { removed: false })).toContain(
    INTERNET,
  );
});

test('iOS has three locales and no push entitlement', () => {
  expect(release.ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'tr', 'es']);
  expect(release.ios.entitlements).toEqual({});
});

test('Android’s storage cap is raised', () => {
  expect(release.android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
});
