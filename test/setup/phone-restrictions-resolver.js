const { resolvePhoneBuild } = require('../../dev/node/phone-resolution');

module.exports = (specifier, options) =>
  resolvePhoneBuild(specifier, options.basedir) ?? options.defaultResolver(specifier, options);
