import { existsSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import { runExpo } from './runExpo';

/** The Android source sets that are merged into a release build. */
const RELEASE_SOURCE_SETS = ['main', 'release'];

export interface PermissionEntry {
  name: string;
  /** `app`, or the name of the library's package. */
  source: string;
  /** True for `tools:node="remove"`. */
  isRemoval: boolean;
}

interface GradleProject {
  source: string;
  directory: string;
}

interface ExpoModuleList {
  modules: { packageName: string; projects?: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  reactNativePath: string;
  dependencies: Record<string, { name: string; platforms: { android: { sourceDir: string } } }>;
}

/** Returns the entries of every manifest from the app or an npm package that a release merges. */
export async function readReleasePermissions(appDirectory: string): Promise<PermissionEntry[]> {
  const projects = [{ source: 'app', directory: appDirectory }, ...listAndroidLibraries()];
  return (await Promise.all(projects.map(readPermissions))).flat();
}

/** Returns React Native and every library that autolinking adds to the Android build. */
function listAndroidLibraries(): GradleProject[] {
  const options = ['--platform', 'android', '--json'];
  const { modules }: ExpoModuleList = JSON.parse(runExpo('autolinking', ['resolve', ...options]));
  const { reactNativePath, dependencies }: ReactNativeConfig = JSON.parse(
    runExpo('autolinking', ['react-native-config', ...options]),
  );
  return [
    { source: 'react-native', directory: path.join(reactNativePath, 'ReactAndroid') },
    ...modules.flatMap(({ packageName, projects = [] }) =>
      projects.map(({ sourceDir }) => ({ source: packageName, directory: sourceDir })),
    ),
    ...Object.values(dependencies).map(({ name, platforms }) => ({
      source: name,
      directory: platforms.android.sourceDir,
    })),
  ];
}

async function readPermissions({ source, directory }: GradleProject): Promise<PermissionEntry[]> {
  const manifestPaths = RELEASE_SOURCE_SETS.map((sourceSet) =>
    path.join(directory, 'src', sourceSet, 'AndroidManifest.xml'),
  ).filter(existsSync);
  const manifests = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  return manifests
    .flatMap(({ manifest }) => [
      ...(manifest['uses-permission'] ?? []),
      ...(manifest['uses-permission-sdk-23'] ?? []),
    ])
    .map(({ $ }) => ({ name: $['android:name'], source, isRemoval: $['tools:node'] === 'remove' }));
}
