const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const productionConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('bin', 'wasm');
// Without this condition, pdf-lib's web build resolves to tslib's Node-only wrapper, which fails under Metro.
config.resolver.unstable_conditionsByPlatform.web.push('module');
config.transformer.getTransformOptions = productionConfig.transformer.getTransformOptions;
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
