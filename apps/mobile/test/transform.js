const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const esbuild = require('esbuild');

const OWN_SOURCE = readFileSync(__filename, 'utf8');
const REACT_NATIVE = /node_modules[\\/]@?react-native[\\/](?!Libraries.Renderer.implementations)/;

/** Only Babel reads Flow, and moves `jest.mock` above the imports. */
const needsBabel = (source, path) => REACT_NATIVE.test(path) || /@flow\b|^jest\.mock\(/m.test(source);

const isCompiled = (source, path) =>
  /node_modules.*\.js$/.test(path) && !/(^|\*\/ )(import|export)\b/m.test(source);

function compile(source, path, platform) {
  const code = source.replaceAll('process.env.EXPO_OS', JSON.stringify(platform));
  if (isCompiled(source, path)) return { code };
  return esbuild.transformSync(code, {
    sourcefile: path,
    loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
    supported: { 'dynamic-import': false },
    sourcemap: true,
    sourcesContent: false,
  });
}

/** Babel takes minutes over the app and its libraries, so esbuild compiles whatever it can. */
exports.createTransformer = ({ babelJest: [babelJestPath, babelOptions], platform }) => {
  const babel = require(babelJestPath).createTransformer(babelOptions);
  return {
    getCacheKey(source, path, options) {
      if (needsBabel(source, path)) return babel.getCacheKey(source, path, options);
      const inputs = [OWN_SOURCE, esbuild.version, platform, path, source];
      return createHash('md5').update(inputs.join()).digest('hex');
    },
    process: (source, path, options) =>
      needsBabel(source, path) ? babel.process(source, path, options) : compile(source, path, platform),
  };
};
