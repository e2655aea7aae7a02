const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const tsx = require('tsx/cjs/api');

const { readEnvironment } = tsx.require('./src/config/environment', __filename);

// A bundle made without the settings can still be inspected, but the app throws this at launch.
try {
  readEnvironment();
} catch (error) {
  console.warn(`This bundle will not start. ${error.message}`);
}

// Adds the ids that match a crash report to its source map. Session replay is for browsers only.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
