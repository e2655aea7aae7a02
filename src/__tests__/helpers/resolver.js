const resolveWorklets = require('react-native-worklets/jest/resolver');

/** Firestore needs its Node build here, while Auth's React Native build has the persistence. */
module.exports = function resolveModule(request, options) {
  const conditions =
    request === '@firebase/auth' ? ['react-native', 'require'] : options.conditions;
  return resolveWorklets(request, { ...options, conditions });
};
