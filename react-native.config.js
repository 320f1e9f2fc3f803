module.exports = {
  dependencies: {
    // Its native part only copies the 1.3 MB font, which the app already ships as a Metro asset.
    '@react-native-vector-icons/material-design-icons': { platforms: { android: null, ios: null } },
  },
};
