const { pathToFileURL } = require('node:url');

/** An asset is its file's address, which expo-asset takes in place of Metro's number. */
module.exports = { process: (_, path) => ({ code: `module.exports = ${JSON.stringify(pathToFileURL(path).href)};` }) };
