const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// Android restarts the activity, in mid-sale, for a change that is not listed: a Bluetooth scanner
// that connects (the first two), a SIM that finds its network, or a screen's colour mode.
const HARMLESS_CHANGES = ['navigation', 'touchscreen', 'mcc', 'mnc', 'colorMode'];

// The photo picker's camera needs to write to storage only before Android 10.
const LAST_SDK_WRITING_STORAGE = '28';

module.exports = (config) =>
  withAndroidManifest(config, (file) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(file.modResults).$;
    const changes = [...activity['android:configChanges'].split('|'), ...HARMLESS_CHANGES];
    activity['android:configChanges'] = [...new Set(changes)].join('|');

    for (const { $: permission } of file.modResults.manifest['uses-permission']) {
      if (permission['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
        permission['android:maxSdkVersion'] = LAST_SDK_WRITING_STORAGE;
      }
    }
    return file;
  });
