const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.resolve(__dirname, '..');
const config = getDefaultConfig(__dirname);

// The app's source is outside this project root. Without this, Fast Refresh ignores it.
config.watchFolders = [repositoryRoot];
config.resolver.blockList = [
  ...config.resolver.blockList,
  new RegExp(`^${repositoryRoot}/(server|out)/`),
];

module.exports = config;
