import { generateNativeConfig } from '../../scripts/release/nativeConfig';
import { findBundleViolations, findConfigViolations } from '../../scripts/release/releaseRules';

describe('the generated native configuration', () => {
  let config;

  beforeAll(async () => {
    config = await generateNativeConfig();
  });

  function findViolationsWith(platform, changes) {
    return findConfigViolations({ ...config, [platform]: { ...config[platform], ...changes } });
  }

  test('violates no rule', () => {
    expect(findConfigViolations(config)).toEqual([]);
  });

  test.each([
    ['VIBRATE', 'expo-haptics'],
    ['INTERNET', 'app'],
  ])('without the removal of %s, reports the request from %s', (permission, source) => {
    const name = `android.permission.${permission}`;
    const permissions = config.android.permissions.filter(
      (entry) => !(entry.isRemoval && entry.name === name),
    );

    expect(findViolationsWith('android', { permissions })).toContain(
      `android: ${source} requests ${name}`,
    );
  });

  test.each([
    ['android', 'applicationAttributes', 'android:allowBackup', 'true'],
    ['android', 'excludedDomains', 'cloud-backup', []],
    ['android', 'excludedDomains', 'device-transfer', ['file']],
    ['android', 'activityAttributes', 'android:screenOrientation', 'portrait'],
    ['android', 'gradleProperties', 'AsyncStorage_db_size_in_MB', '6'],
    ['android', 'gradleProperties', 'AsyncStorage_db_size_in_MB', undefined],
    ['ios', 'infoPlist', 'NSCameraUsageDescription', 'Scans a worksheet'],
    ['ios', 'infoPlist', 'UIBackgroundModes', ['fetch']],
    ['ios', 'infoPlist', 'RCTAsyncStorageExcludeFromBackup', false],
    ['ios', 'infoPlist', 'UIRequiresFullScreen', true],
    [
      'ios',
      'infoPlist',
      'UISupportedInterfaceOrientations~ipad',
      ['UIInterfaceOrientationPortrait'],
    ],
  ])('reports %s %s when %s is %p', (platform, section, key, value) => {
    const changes = { [section]: { ...config[platform][section], [key]: value } };

    expect(findViolationsWith(platform, changes)).toEqual([
      expect.stringContaining(key.replace('android:', '')),
    ]);
  });

  test('reports an iPhone-only target', () => {
    expect(findViolationsWith('ios', { deviceFamily: '"1"' })).toEqual([
      'ios: TARGETED_DEVICE_FAMILY must include iPad',
    ]);
  });
});

describe('a bundle', () => {
  const bundle = {
    platform: 'ios',
    modulePaths: ['/index.ts', '/node_modules/library/dev/warnings.js'],
    codeBytes: 6_000_000,
    assetBytes: 3_999_999,
  };

  test('of app code under 10 MB violates no rule', () => {
    expect(findBundleViolations(bundle)).toEqual([]);
  });

  test('with a module from dev/ is reported', () => {
    const modulePaths = ['/index.ts', '/dev/storage/memoryStorage.ts'];

    expect(findBundleViolations({ ...bundle, modulePaths })).toEqual([
      'ios: the bundle contains /dev/storage/memoryStorage.ts',
    ]);
  });

  test('whose module paths have an unknown format is reported', () => {
    const modulePaths = ['index.ts', 'dev/storage/memoryStorage.ts'];

    expect(findBundleViolations({ ...bundle, modulePaths })).toEqual([
      'ios: the source map lacks /index.ts',
    ]);
  });

  test('of 10 MB with its assets is reported', () => {
    expect(findBundleViolations({ ...bundle, assetBytes: 4_000_000 })).toEqual([
      expect.stringContaining('are 10000000 bytes'),
    ]);
  });
});
