const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// SQLite's web side, the viewer's pack and the sample books ship as assets.
config.resolver.assetExts.push('wasm', 'pack', 'djvu');

// The default cache is shared by every checkout on the machine, though it holds the path of the routes.
config.cacheStores = ({ FileStore }) => [new FileStore({ root: path.join(__dirname, '.expo', 'metro-cache') })];

module.exports = config;
