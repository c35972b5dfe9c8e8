/** Makes a data asset evaluate to its path, which the test file service reads. */
export default {
  process: (_source, filePath) => ({ code: `module.exports = ${JSON.stringify(filePath)};` }),
};
