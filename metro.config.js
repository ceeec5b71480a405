const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro's terminal reporter calls this, and Node 20 lacks it.
Promise.withResolvers ??= () => {
  const resolvers = {};
  resolvers.promise = new Promise((resolve, reject) =>
    Object.assign(resolvers, { resolve, reject }),
  );
  return resolvers;
};

/** Large directories that the app never imports, so Metro need not watch them. */
const UNWATCHED_DIRECTORIES = ['server', 'editor', '.local', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/\W/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      UNWATCHED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});
