/** A browser runs worklets as plain functions, so it is spared the copy of each one's source. */
const forBrowsers = {
  presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
};

/** Metro gives `import()` its meaning, which Jest's CommonJS loader lacks. */
const importAsRequire = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      const [name] = call.node.arguments;
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${name}))`);
    },
  },
});

const forJest = {
  overrides: [{ test: /core.src.(signatures|exporting)/, plugins: [importAsRequire] }],
};

module.exports = (api) =>
  api.caller((caller) => caller?.platform === 'web')
    ? forBrowsers
    : { presets: ['babel-preset-expo'], ...(api.env('test') && forJest) };
