const { copyFileSync, mkdirSync } = require('node:fs');
const { dirname, join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// MapLibre loads its worker by address, so the file has to be served beside the bundle.
const mapLibre = dirname(require.resolve('maplibre-gl/package.json'));
mkdirSync(join(__dirname, 'public'), { recursive: true });
copyFileSync(join(mapLibre, 'dist/maplibre-gl-worker.mjs'), join(__dirname, 'public/maplibre-gl-worker.mjs'));

module.exports = getDefaultConfig(__dirname);
