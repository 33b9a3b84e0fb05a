const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The workspaces and their hoisted node_modules are under the repository root.
  watchFolders: [path.resolve(__dirname, '..')],
  // Without a version, Babel copies each helper that is newer than 7.0 into every module.
  transformer: { enableBabelRuntime: require('@babel/runtime/package.json').version },
});
