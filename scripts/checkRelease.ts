import path from 'node:path';

import { BUILD_DIRECTORY } from './projectPaths';
import { exportBundles, readBundles, type Bundle } from './release/bundles';
import { generateNativeConfig } from './release/nativeConfig';
import { findBundleViolations, findConfigViolations } from './release/releaseRules';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'release');

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function describeBundle({ platform, modulePaths, codeBytes, assetBytes }: Bundle): string {
  const sizes = `${formatMegabytes(codeBytes)} of code + ${formatMegabytes(assetBytes)} of assets`;
  return `${platform}: ${modulePaths.length} modules, ${sizes} = ${formatMegabytes(codeBytes + assetBytes)}`;
}

async function checkRelease(): Promise<void> {
  console.log('Generating the native projects');
  const config = await generateNativeConfig();

  console.log('Exporting the device bundles');
  exportBundles(OUTPUT_DIRECTORY);
  const bundles = readBundles(OUTPUT_DIRECTORY);
  console.log(bundles.map(describeBundle).join('\n'));

  const violations = [...findConfigViolations(config), ...bundles.flatMap(findBundleViolations)];
  if (violations.length > 0) {
    console.error(violations.join('\n'));
    process.exitCode = 1;
  } else {
    console.log('All release rules are satisfied');
  }
}

void checkRelease();
