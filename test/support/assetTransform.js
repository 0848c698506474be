const {transform: toComponent} = require('@svgr/core');
const babel = require('babel-jest').createTransformer();

/** Gives Jest the markdown strings and SVG components that Metro gives the app. */
exports.process = (source, filePath, options) => {
  const code = filePath.endsWith('.md')
    ? `export default ${JSON.stringify(source)};`
    : toComponent.sync(
        source,
        {native: true, plugins: ['@svgr/plugin-jsx']},
        {filePath},
      );
  return babel.process(code, filePath, options);
};
