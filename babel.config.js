module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites imports from Paper's root, so that a release holds only the components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
