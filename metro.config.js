const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const tsx = require('tsx/cjs/api');

const { readEnvironment } = tsx.require('./src/config/environment', __filename);

// Fails the build when a production setting is missing or invalid.
const environment = readEnvironment();

// Adds the ids that match a crash report to its source map. Session replay is for browsers only.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// The settings are inlined, so code that was transformed with other values must not be reused.
config.cacheVersion = JSON.stringify(environment);

module.exports = config;
