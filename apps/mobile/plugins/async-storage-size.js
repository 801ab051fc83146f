const { AndroidConfig } = require('expo/config-plugins');

// Android caps AsyncStorage at 6 MB, less than a large catalogue and a week offline.
const SIZE_IN_MB = 512;

module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
  [{ propName: 'AsyncStorage_db_size_in_MB', propValueGetter: () => String(SIZE_IN_MB) }],
  'withAsyncStorageSize',
);
