const { TestEnvironment } = require('jest-environment-node');

const NODE_GLOBAL_NAMES = [
  'fetch',
  'Headers',
  'Request',
  'Response',
  'FormData',
  'URL',
  'URLSearchParams',
  'TextDecoder',
  'structuredClone',
];

/** Saves Node's networking globals, which the Expo preset replaces with stubs. */
module.exports = class EmulatorEnvironment extends TestEnvironment {
  customExportConditions = ['node', 'require', 'react-native'];

  constructor(config, context) {
    super(config, context);
    this.global.nodeGlobals = Object.fromEntries(
      NODE_GLOBAL_NAMES.map((name) => [name, globalThis[name]]),
    );
  }

  handleTestEvent({ name, test }) {
    if (name === 'test_start') this.global.currentTest = test;
  }
};
