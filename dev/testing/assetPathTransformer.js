/** Jest transformer: an imported asset is its absolute path, which `readAsset` reads in Node. */
module.exports = {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
