import type { Bundle } from './bundles';
import type { NativeConfig } from './nativeConfig';

const MIN_DATABASE_SIZE_MB = 64;
const MAX_BUNDLE_BYTES = 10_000_000;
const IPAD_DEVICE_FAMILY = '2';
const ORIENTATION_COUNT = 4;

const IOS_PERMISSION_KEY = /UsageDescription$|^UIBackgroundModes$/;
const DEVELOPMENT_MODULE = /^\/(dev|scripts|bench|e2e|__tests__)\//;
const DEVICE_ENTRY_POINT = '/index.ts';

type Rule = [isSatisfied: boolean, violation: string];

/** Returns one message for each violated rule. */
export function findConfigViolations(config: NativeConfig): string[] {
  return [
    ...findPermissionViolations(config),
    ...listViolations([
      ...getBackupRules(config),
      ...getTabletRules(config),
      getStorageCapRule(config),
    ]),
  ];
}

export function findBundleViolations({
  platform,
  modulePaths,
  codeBytes,
  assetBytes,
}: Bundle): string[] {
  const developmentModules = modulePaths.filter((modulePath) =>
    DEVELOPMENT_MODULE.test(modulePath),
  );
  const totalBytes = codeBytes + assetBytes;
  return listViolations([
    // Fails if the source map's path format changes, which would make the next rule always pass.
    [
      modulePaths.includes(DEVICE_ENTRY_POINT),
      `${platform}: the source map lacks ${DEVICE_ENTRY_POINT}`,
    ],
    [
      developmentModules.length === 0,
      `${platform}: the bundle contains ${developmentModules.join(', ')}`,
    ],
    [
      totalBytes < MAX_BUNDLE_BYTES,
      `${platform}: code and assets are ${totalBytes} bytes; expected under ${MAX_BUNDLE_BYTES}`,
    ],
  ]);
}

function listViolations(rules: Rule[]): string[] {
  return rules.filter(([isSatisfied]) => !isSatisfied).map(([, violation]) => violation);
}

function findPermissionViolations({ android, ios }: NativeConfig): string[] {
  // A removal affects only manifests of lower priority, so a library cannot remove the app's entry.
  const removedNames = android.permissions
    .filter(({ source, isRemoval }) => isRemoval && source === 'app')
    .map(({ name }) => name);
  const androidViolations = android.permissions
    .filter(({ name, isRemoval }) => !isRemoval && !removedNames.includes(name))
    .map(({ name, source }) => `android: ${source} requests ${name}`);
  const iosViolations = Object.keys(ios.infoPlist)
    .filter((key) => IOS_PERMISSION_KEY.test(key))
    .map((key) => `ios: Info.plist contains ${key}`);
  return [...androidViolations, ...iosViolations];
}

function getBackupRules({ android, ios }: NativeConfig): Rule[] {
  return [
    [
      android.applicationAttributes['android:allowBackup'] === 'false',
      'android: allowBackup must be false',
    ],
    ...Object.entries(android.excludedDomains).map(([section, domains]): Rule => [
      domains.includes('database'),
      `android: the ${section} rules must exclude the database domain`,
    ]),
    [
      ios.infoPlist.RCTAsyncStorageExcludeFromBackup === true,
      'ios: RCTAsyncStorageExcludeFromBackup must be true',
    ],
  ];
}

function getTabletRules({ android, ios }: NativeConfig): Rule[] {
  const iPadOrientations = ios.infoPlist['UISupportedInterfaceOrientations~ipad'];
  return [
    [
      android.activityAttributes['android:screenOrientation'] === 'unspecified',
      'android: screenOrientation must be unspecified',
    ],
    [
      ios.deviceFamily.includes(IPAD_DEVICE_FAMILY),
      'ios: TARGETED_DEVICE_FAMILY must include iPad',
    ],
    [ios.infoPlist.UIRequiresFullScreen !== true, 'ios: UIRequiresFullScreen disables Split View'],
    [
      Array.isArray(iPadOrientations) && iPadOrientations.length === ORIENTATION_COUNT,
      `ios: UISupportedInterfaceOrientations~ipad must list all ${ORIENTATION_COUNT} orientations`,
    ],
  ];
}

function getStorageCapRule({ android }: NativeConfig): Rule {
  const databaseSize = android.gradleProperties.AsyncStorage_db_size_in_MB;
  return [
    Number(databaseSize) >= MIN_DATABASE_SIZE_MB,
    `android: AsyncStorage_db_size_in_MB is ${databaseSize}; expected at least ${MIN_DATABASE_SIZE_MB}`,
  ];
}
