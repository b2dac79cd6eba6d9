const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * With a right-to-left system language, Android mirrors even an English-only app. It swaps `left`
 * and `right` but not transforms, which would move the map away from its hit-test coordinates.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
};
