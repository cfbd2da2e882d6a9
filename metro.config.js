const { createMetroConfig } = require('./scripts/lib/metroConfig');

module.exports = createMetroConfig(__dirname);
