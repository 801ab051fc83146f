const { withAppBuildGradle } = require('expo/config-plugins');

// Gradle reads the settings as it builds, so no password is written into the project. With no
// keystore named, a release build stops at the missing file, whose name says what to do.
const SIGNING = `
android {
    signingConfigs {
        release {
            storeFile file(System.getenv('ANDROID_KEYSTORE') ?: 'set-ANDROID_KEYSTORE-to-sign-a-release')
            storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias System.getenv('ANDROID_KEY_ALIAS')
            keyPassword System.getenv('ANDROID_KEY_PASSWORD') ?: System.getenv('ANDROID_KEYSTORE_PASSWORD')
        }
    }
    buildTypes {
        release {
            signingConfig signingConfigs.release
        }
    }
}
`;

/** Expo's template signs a release with its debug key, which everyone has. */
module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(SIGNING)) gradle.modResults.contents += SIGNING;
    return gradle;
  });
