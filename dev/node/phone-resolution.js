// JavaScript, because Jest loads its resolver without a transform.
const { sep } = require('node:path');
const enhancedResolve = require('enhanced-resolve');

/** The core's libraries that ship one build for Node and another for React Native. */
const MULTI_BUILD_PACKAGES = ['@exodus/bytes', 'css-tree', 'fflate', 'joi'];

// These are the conditions and fields of Expo's Metro configuration for iOS and Android.
const resolveLikeMetro = enhancedResolve.create.sync({
  conditionNames: ['react-native', 'require', 'default'],
  mainFields: ['react-native', 'browser', 'main'],
  aliasFields: ['react-native', 'browser'],
  extensions: ['.js', '.cjs', '.json'],
});

/**
 * Returns the file that Metro selects for `specifier`, or null if Node selects the same one.
 * @param {string} specifier
 * @param {string} importerDirectory
 * @returns {string | null}
 */
function resolvePhoneBuild(specifier, importerDirectory) {
  const importerPrefix = `${importerDirectory.replaceAll(sep, '/')}/`;
  const isMultiBuild = MULTI_BUILD_PACKAGES.some((name) =>
    specifier.startsWith('.')
      ? importerPrefix.includes(`/node_modules/${name}/`)
      : `${specifier}/`.startsWith(`${name}/`),
  );
  return isMultiBuild ? resolveLikeMetro(importerDirectory, specifier) || null : null;
}

/** @type {import('esbuild').Plugin} */
const phoneBuildsPlugin = {
  name: 'phone-builds',
  setup(build) {
    build.onResolve({ filter: /./ }, ({ path: specifier, resolveDir }) => {
      const path = resolvePhoneBuild(specifier, resolveDir);
      return path === null ? null : { path };
    });
  },
};

module.exports = { phoneBuildsPlugin, resolvePhoneBuild };
