const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

/**
 * Adds a file to the generated Android project. `relativePath` starts at `android/`.
 *
 * @type {import('expo/config-plugins').ConfigPlugin<{ relativePath: string, contents: string }>}
 */
module.exports = function withAndroidFile(config, { relativePath, contents }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const filePath = path.join(modConfig.modRequest.platformProjectRoot, relativePath);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, contents);
      return modConfig;
    },
  ]);
};
