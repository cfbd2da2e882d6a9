import { version } from '../../../package.json';
import { runExpo } from '../../../scripts/lib/expoCli';

// What Expo's config plugins would write into a release's native projects.
const config = JSON.parse(
  runExpo('.', ['config', '--type', 'introspect', '--json'], { APP_VARIANT: 'release' }),
);
const { android, ios } = config._internal.modResults;

test('Android is asked only for vibration and audio settings', () => {
  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);
  expect(asked.sort()).toEqual([
    'android.permission.MODIFY_AUDIO_SETTINGS',
    'android.permission.VIBRATE',
  ]);
});

test('iOS is asked for no permission, entitlement or background mode', () => {
  const keys = Object.keys(ios.infoPlist);
  expect(keys.filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([]);
  expect(ios.entitlements).toEqual({});
});

test("the system's own parts suit a light app, even on a device in dark mode", () => {
  const valueOf = (items, name) => items.find(({ $ }) => $.name === name)?._;
  const theme = android.styles.resources.style.find(({ $ }) => $.name === 'AppTheme');
  expect(valueOf(theme.item, 'android:windowLightStatusBar')).toBe('true');
  expect(valueOf(android.strings.resources.string, 'expo_system_ui_user_interface_style')).toBe(
    'light',
  );
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Light');
});

test('the app and its package have one version', () => {
  expect(config.version).toBe(version);
});
