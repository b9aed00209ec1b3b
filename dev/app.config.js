const path = require('node:path');
const { getConfig } = require('expo/config');

const { exp: appConfig } = getConfig(path.resolve(__dirname, '..'), {
  isPublicConfig: true,
  skipPlugins: true,
});

module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  orientation: appConfig.orientation,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  ios: { supportsTablet: appConfig.ios.supportsTablet },
  experiments: appConfig.experiments,
  platforms: ['ios', 'android', 'web'],
  // A static export prerenders without the entry point, and so without its services.
  web: { output: 'single' },
};
