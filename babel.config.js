module.exports = (api) => {
  api.cache(true);
  return {
    presets: ['babel-preset-expo'],
    // Rewrites Paper's barrel imports, so that only the components in use are bundled.
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
