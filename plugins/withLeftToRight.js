const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * The app is in English and shows logs and address maps. Without this, a phone set to Arabic or
 * Hebrew would mirror them.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withLeftToRight = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:supportsRtl'] = 'false';
    return mod;
  });

module.exports = withLeftToRight;
