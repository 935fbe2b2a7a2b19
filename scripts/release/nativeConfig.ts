import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';

import { PROJECT_ROOT } from '../projectPaths';
import { readReleasePermissions, type PermissionEntry } from './androidPermissions';
import { runExpo } from './runExpo';

/** Everything that `expo prebuild` reads, except node_modules. */
const PREBUILD_INPUTS = ['app.json', 'package.json', 'plugins', 'assets'];

export interface NativeConfig {
  android: {
    permissions: PermissionEntry[];
    applicationAttributes: Partial<Record<string, string>>;
    activityAttributes: Partial<Record<string, string>>;
    /** The domains that the data extraction rules exclude, for each of the rules' sections. */
    excludedDomains: Record<'cloud-backup' | 'device-transfer', string[]>;
    gradleProperties: Partial<Record<string, string>>;
  };
  ios: {
    infoPlist: IOSConfig.InfoPlist;
    /** TARGETED_DEVICE_FAMILY of the Release configuration: 1 is iPhone, 2 is iPad. */
    deviceFamily: string;
  };
}

interface DataExtractionRules {
  'data-extraction-rules'?: Partial<Record<string, { exclude?: { $: { domain: string } }[] }[]>>;
}

/** Runs `expo prebuild` on a temporary copy, because it edits package.json, and reads the result. */
export async function generateNativeConfig(): Promise<NativeConfig> {
  const copyRoot = mkdtempSync(path.join(tmpdir(), 'fudebana-prebuild-'));
  try {
    for (const input of PREBUILD_INPUTS) {
      cpSync(path.join(PROJECT_ROOT, input), path.join(copyRoot, input), { recursive: true });
    }
    symlinkSync(
      path.join(PROJECT_ROOT, 'node_modules'),
      path.join(copyRoot, 'node_modules'),
      'junction',
    );
    runExpo('cli', ['prebuild', copyRoot, '--no-install']);
    return { android: await readAndroidConfig(copyRoot), ios: readIosConfig(copyRoot) };
  } finally {
    rmSync(copyRoot, { recursive: true });
  }
}

async function readAndroidConfig(projectRoot: string): Promise<NativeConfig['android']> {
  const appDirectory = path.join(projectRoot, 'android/app');
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(appDirectory, 'src/main/AndroidManifest.xml'),
  );
  const applicationAttributes = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  const rulesResource = applicationAttributes['android:dataExtractionRules']?.replace('@', '');
  return {
    permissions: await readReleasePermissions(appDirectory),
    applicationAttributes,
    activityAttributes: AndroidConfig.Manifest.getMainActivityOrThrow(manifest).$,
    excludedDomains: await readExcludedDomains(
      path.join(appDirectory, `src/main/res/${rulesResource}.xml`),
    ),
    gradleProperties: readGradleProperties(path.join(projectRoot, 'android/gradle.properties')),
  };
}

/** An absent file excludes nothing. */
async function readExcludedDomains(
  rulesPath: string,
): Promise<NativeConfig['android']['excludedDomains']> {
  const rules = (await XML.readXMLAsync({
    path: rulesPath,
    fallback: '<none/>',
  })) as DataExtractionRules;
  const listDomains = (section: string): string[] =>
    rules['data-extraction-rules']?.[section]?.[0].exclude?.map(({ $ }) => $.domain) ?? [];
  return {
    'cloud-backup': listDomains('cloud-backup'),
    'device-transfer': listDomains('device-transfer'),
  };
}

function readGradleProperties(filePath: string): Record<string, string> {
  const items = AndroidConfig.Properties.parsePropertiesFile(readFileSync(filePath, 'utf8'));
  return Object.fromEntries(
    items.filter((item) => item.type === 'property').map(({ key, value }) => [key, value]),
  );
}

function readIosConfig(projectRoot: string): NativeConfig['ios'] {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const release = IOSConfig.Target.getXCBuildConfigurationFromPbxproj(project, {
    buildConfiguration: 'Release',
  });
  return {
    infoPlist: plist.parse(readFileSync(IOSConfig.Paths.getInfoPlistPath(projectRoot), 'utf8')),
    deviceFamily: String(release?.buildSettings.TARGETED_DEVICE_FAMILY),
  };
}
