const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const ATTACHED = 'android.hardware.usb.action.USB_DEVICE_ATTACHED';

/**
 * Offers Bootpin when a board is plugged in. A user who makes it the default is never asked for
 * USB permission again. app.json's `intentFilters` would put a prefix on the action's name.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withOpenOnUsbAttach = (config) =>
  withAndroidManifest(config, (mod) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const metaData = (activity['meta-data'] ??= []);
    if (metaData.some((item) => item.$['android:name'] === ATTACHED)) return mod;

    metaData.push({
      $: { 'android:name': ATTACHED, 'android:resource': '@xml/usb_device_filter' },
    });
    activity['intent-filter'].push({ action: [{ $: { 'android:name': ATTACHED } }] });
    return mod;
  });

module.exports = withOpenOnUsbAttach;
