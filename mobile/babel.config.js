/** A browser runs worklets as plain functions, so it is spared the copy of each one's source. */
const forBrowsers = {
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

module.exports = (api) =>
  api.caller((caller) => caller?.platform === 'web')
    ? forBrowsers
    : { presets: ['babel-preset-expo'] };
