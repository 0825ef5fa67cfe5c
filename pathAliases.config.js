const {paths} = require('./tsconfig.json').compilerOptions;

/** The `paths` of tsconfig.json as absolute directories, for Babel and Vite. */
module.exports = Object.fromEntries(
  Object.entries(paths).map(([pattern, [target]]) => [
    pattern.replace('/*', ''),
    `${__dirname}/${target.replace('./', '').replace('/*', '')}`,
  ]),
);
