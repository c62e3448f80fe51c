const path = require('node:path');

// The control panel reads mutable fakes while it renders, so the React Compiler must not memoize it.
const isOutsidePanel = filePath => !filePath.startsWith(path.join(__dirname, 'panel'));

module.exports = { presets: [['babel-preset-expo', { 'react-compiler': { sources: isOutsidePanel } }]] };
