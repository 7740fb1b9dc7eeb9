const { createMetroConfig } = require('../mobile/createMetroConfig.cjs');

module.exports = createMetroConfig(__dirname);
