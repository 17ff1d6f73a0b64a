const { withAppBuildGradle } = require('expo/config-plugins');

const APPLY_SCRIPT = "apply from: new File(rootDir, '../plugins/release-signing.gradle')";

/**
 * Signs releases with the owner's keystore. Expo's template would use the public debug key.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withReleaseSigning = (config) =>
  withAppBuildGradle(config, (mod) => {
    if (!mod.modResults.contents.includes(APPLY_SCRIPT)) {
      mod.modResults.contents += `\n${APPLY_SCRIPT}\n`;
    }
    return mod;
  });

module.exports = withReleaseSigning;
