import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

const APP = resolve(__dirname, '../..');
const MODULES = resolve(APP, '../../node_modules');
const project = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path) => readFileSync(join(project, path), 'utf8');
const manifest = () => read('android/app/src/main/AndroidManifest.xml');
const permissionsIn = (xml) => xml.match(/<uses-permission[^>]*>/g) ?? [];
const nameOf = (tag) => /android:name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1];

beforeAll(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(APP, name), join(project, name), { recursive: true });
  }
  symlinkSync(MODULES, join(project, 'node_modules'), 'junction');
  execFileSync(process.execPath, [join(MODULES, 'expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
    },
  });
});
afterAll(() => rmSync(project, { recursive: true, force: true }));

it('asks Android only for what is used, counting what the packages add', () => {
  const packages = Object.keys(JSON.parse(read('package.json')).dependencies).concat('expo-file-system');
  const added = packages
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(join(project, path)))
    .flatMap((path) => permissionsIn(read(path)));
  const own = permissionsIn(manifest());
  const removed = own.filter((tag) => tag.includes('tools:node="remove"')).map(nameOf);
  const asked = new Set([...own, ...added].map(nameOf).filter((name) => !removed.includes(name)));
  expect([...asked].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  expect(removed).toEqual(expect.arrayContaining(['USE_BIOMETRIC', 'USE_FINGERPRINT', 'READ_APP_BADGE']));
});

it('starts no Firebase service and no update check by itself', () => {
  for (const name of [
    'firebase_messaging_auto_init_enabled',
    'firebase_analytics_collection_enabled',
    'expo.modules.updates.ENABLED',
  ]) {
    expect(manifest()).toContain(`android:name="${name}" android:value="false"`);
  }
});

it('keeps the install id out of Android backups and transfers', () => {
  expect(manifest()).toContain('android:allowBackup="false"');
  expect(manifest()).toContain('android:dataExtractionRules="@xml/secure_store_data_extraction_rules"');
});

it('has the notification icon and the larger storage on Android', () => {
  expect(manifest()).toContain('default_notification_icon" android:resource="@drawable/notification_icon"');
  expect(existsSync(join(project, 'android/app/src/main/res/drawable-xhdpi/notification_icon.png'))).toBe(
    true,
  );
  expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=96');
});

it('asks iOS for no protected resource, and for one background mode', () => {
  const plist = read('ios/ParliamentMinutes/Info.plist').replace(/\s/g, '');
  expect(plist).not.toContain('UsageDescription');
  expect(plist).toContain('<key>UIBackgroundModes</key><array><string>processing</string></array>');
  expect(plist).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
  const entitlements = read('ios/ParliamentMinutes/ParliamentMinutes.entitlements');
  expect(entitlements.match(/<key>.*<\/key>/g)).toEqual(['<key>aps-environment</key>']);
});

it('has a Japanese name on both phones', () => {
  expect(read('android/app/src/main/res/values-b+ja/strings.xml')).toContain('国会会議録');
  expect(read('ios/ParliamentMinutes/Supporting/ja.lproj/InfoPlist.strings')).toContain('国会会議録');
});
