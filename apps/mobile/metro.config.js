const { getDefaultConfig } = require('expo/metro-config');
const { requireApiAddress } = require('./plugins/require-api-address');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
config.resolver.sourceExts.push('sql');

// Every bundle passes through here, whichever tool asked for it.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = (entries, options, ...rest) => {
  requireApiAddress(options, process.env.EXPO_PUBLIC_API_URL);
  return getTransformOptions(entries, options, ...rest);
};

module.exports = config;
