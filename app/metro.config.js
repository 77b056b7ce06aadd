const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Metro keeps all of a library, such as zod's every language. The browser build therefore takes
// the contract as esbuild bundles it, with only the parts of its libraries that it uses.
if (process.env.USE_BUNDLED_CONTRACT) config.resolver.unstable_conditionNames.push('bundled');

module.exports = config;
