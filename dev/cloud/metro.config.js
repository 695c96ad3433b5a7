const { mergeConfig } = require('@react-native/metro-config');
const appConfig = require('../../metro.config');

// A debug build asks for /index.bundle. This server answers with the entry in this directory.
module.exports = mergeConfig(appConfig, {
  server: { rewriteRequestUrl: url => url.replace(/^(\w+:\/\/[^/]+)?\/index\.bundle/, '$1/dev/cloud/index.bundle') },
});
