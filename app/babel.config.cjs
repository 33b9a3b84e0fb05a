module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod 4 uses `export * as`. Remove when React Native's preset includes this transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
