const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaultConfig = getDefaultConfig(__dirname);
const escapedOutputDirectory = path.join(__dirname, 'out', path.sep).replace(/\W/g, '\\$&');

module.exports = mergeConfig(defaultConfig, {
  resolver: { blockList: [defaultConfig.resolver.blockList, new RegExp(`^${escapedOutputDirectory}`)] },
});
