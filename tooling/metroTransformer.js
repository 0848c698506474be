const svgTransformer = require('react-native-svg-transformer/react-native');

/** Imports a markdown file as a string, and an SVG file as a component. */
exports.transform = file =>
  svgTransformer.transform(
    file.filename.endsWith('.md')
      ? {...file, src: `export default ${JSON.stringify(file.src)};`}
      : file,
  );
