const resolveWithWorklets = require("react-native-worklets/jest/resolver.js");

const SWIPEABLE_REQUEST = "react-native-gesture-handler/ReanimatedSwipeable";

/**
 * Resolves the swipeable by its "react-native" field, as Metro does. Its "main" is compiled to
 * CommonJS, in which the worklets plugin does not recognise gesture callbacks.
 */
module.exports = function resolveModule(request, options) {
  if (request !== SWIPEABLE_REQUEST) return resolveWithWorklets(request, options);
  const packageFilter = (manifest) => ({ ...manifest, main: manifest["react-native"] });
  return resolveWithWorklets(request, { ...options, packageFilter });
};
