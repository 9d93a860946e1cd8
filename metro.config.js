// The overview map's lines and glyphs ship as files beside the code, where the map reads them by address.
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('geojson', 'pbf');

module.exports = config;
