// Makes `require` load the library builds that Metro selects, for scripts that run unbundled:
//   tsx --require ./dev/node/phone-require-hook.js SCRIPT
const Module = require('node:module');

const { resolvePhoneBuild } = require('./phone-resolution');

// Node 20 has no public resolution hook for CommonJS.
const resolveFilename = Module._resolveFilename;
Module._resolveFilename = function (specifier, parent, ...rest) {
  const phoneBuild = parent?.path ? resolvePhoneBuild(specifier, parent.path) : null;
  return phoneBuild ?? resolveFilename.call(this, specifier, parent, ...rest);
};
