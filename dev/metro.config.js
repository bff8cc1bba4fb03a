const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// The app's source and node_modules are outside this project root.
module.exports = { ...getDefaultConfig(__dirname), watchFolders: [path.dirname(__dirname)] };
