/** A Babel plugin. Metro gives `import()` its meaning, which Jest's CommonJS loader lacks. */
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      const [name] = call.node.arguments;
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${name}))`);
    },
  },
});
