const { createMetroConfig } = require('./config/metroConfig');

const config = createMetroConfig(__dirname);
// A cached DOM component holds its absolute path, so two checkouts cannot share cache entries.
config.cacheVersion = __dirname;

module.exports = config;
