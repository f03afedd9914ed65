/** Babel's transform, with each of the app's own modules wrapped so that it can be run again. */
const path = require("node:path");

const APP_FILE = /^(?:App\.tsx$|(?:src|constants)[\\/])/;
const MODULES = JSON.stringify(require.resolve("./modules.ts"));
// On the code's first line, so that stack traces keep their line numbers.
const OPENING = `require(${MODULES}).defineAppModule(module, require, (exports, require) => {`;

exports.createTransformer = ({ babel: [name, babelOptions] }) => {
  const babel = require(name).createTransformer(babelOptions);
  return {
    canInstrument: true,
    getCacheKey: (source, ...rest) => babel.getCacheKey(`${APP_FILE}${OPENING}${source}`, ...rest),
    process(source, file, options) {
      const result = babel.process(source, file, options);
      if (!APP_FILE.test(path.relative(options.config.rootDir, file))) return result;
      return { ...result, code: `${OPENING}${result.code}\n});` };
    },
  };
};
