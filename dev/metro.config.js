const { getDefaultConfig } = require('expo/metro-config');

// Without this file, Expo would use the root's configuration, and with it the root's entry point.
module.exports = getDefaultConfig(__dirname);
