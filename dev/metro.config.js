const path = require('node:path');

const { createMetroConfig } = require('../scripts/lib/metroConfig');

const config = createMetroConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
