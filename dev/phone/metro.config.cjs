const path = require('node:path');
const appConfig = require('../../app/metro.config.cjs');

// Debug builds request /dev/phone/index.bundle, so URLs are resolved from the repository root.
module.exports = {
  ...appConfig,
  server: { ...appConfig.server, unstable_serverRoot: path.resolve(__dirname, '../..') },
};
