import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { PROJECT_ROOT } from '../projectPaths';
import { createStandardWork, type LicensedWork } from './licenceText';

interface Manifest {
  name: string;
  license: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

/** Runtime packages depend on these, which only run on the developer's machine. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)|^babel-|^@types\//,
  /^@expo\/(cli|config|config-plugins|env|fingerprint|image-utils|metro|metro-config)$/,
  /^@expo\/(devtools|local-build-cache-provider|expo-modules-macros-plugin)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^(commander|expo-modules-autolinking|find-up|hermes-compiler|metro-source-map|plist)$/,
  /^(convert-source-map|loose-envify|picocolors|react-refresh|sf-symbols-typescript)$/,
  /^(anser|ansi-regex|pretty-format|react-devtools-core|tinyglobby|type-fest|ws|xml2js|yargs)$/,
];
/** Builds of Skia, which is listed once as a native library. */
const SKIA_BINARY_PATTERN = /^react-native-skia-|^canvaskit-wasm$/;
const WEB_ONLY_PATTERN = /^(@egjs\/hammerjs|@radix-ui\/react-tabs|fontfaceobserver|vaul)$/;
const EXCLUDED_PATTERNS = [...BUILD_TOOL_PATTERNS, SKIA_BINARY_PATTERN, WEB_ONLY_PATTERN];

function readManifest(packageDirectory: string): Manifest {
  return JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8'));
}

/** `require.resolve` cannot do this: many packages do not export their package.json. */
function resolvePackageDirectory(packageName: string, dependentDirectory: string): string {
  const searchPaths = createRequire(`${dependentDirectory}/`).resolve.paths(packageName);
  const packageDirectory = searchPaths
    ?.map((searchPath) => path.join(searchPath, packageName))
    .find((candidate) => existsSync(candidate));
  if (!packageDirectory) throw new Error(`Package "${packageName}" is not installed; run npm ci`);
  return packageDirectory;
}

function readPackageLicence(packageDirectory: string): LicensedWork {
  const { name, license, author = `the ${name} authors` } = readManifest(packageDirectory);
  const texts = readdirSync(packageDirectory)
    .filter((fileName) => /^(licen[cs]e|copying|notice)/i.test(fileName))
    .sort()
    .map((fileName) => readFileSync(path.join(packageDirectory, fileName), 'utf8'));
  if (texts.length > 0) return { name, licenceId: license, text: texts.join('\n\n') };

  const holder = typeof author === 'string' ? author : author.name;
  return createStandardWork(name, license, `Copyright (c) ${holder}`);
}

/** The app's `dependencies` and, recursively, theirs. A package with two versions is listed once. */
export function listShippedPackages(): LicensedWork[] {
  // A Set's iterator also visits the entries that the loop adds.
  const directories = new Set([PROJECT_ROOT]);
  for (const directory of directories) {
    Object.keys(readManifest(directory).dependencies ?? {})
      .filter((name) => !EXCLUDED_PATTERNS.some((pattern) => pattern.test(name)))
      .forEach((name) => directories.add(resolvePackageDirectory(name, directory)));
  }
  directories.delete(PROJECT_ROOT);
  // Every bundle holds this tool's module loader, but none of its dependencies.
  directories.add(
    resolvePackageDirectory('@expo/cli', resolvePackageDirectory('expo', PROJECT_ROOT)),
  );

  const works = [...directories].map(readPackageLicence);
  return [...new Map(works.map((work) => [work.name, work])).values()];
}
