const { availableParallelism } = require('node:os');

const { getDefaultConfig } = require('expo/metro-config');

const { RELEASE_SETTINGS, checkReleaseSettings } = require('./releaseSettings');

const config = getDefaultConfig(__dirname);

// Metro would leave a core free, which on a machine of two is half of it.
config.maxWorkers = Math.min(availableParallelism(), 8);

// Settings are written into the modules that read them, and Metro's cache does not notice when
// they change: without this, a release could carry the key of the build before it.
config.cacheVersion = [
  config.cacheVersion,
  ...RELEASE_SETTINGS.map((name) => process.env[name]),
].join();

// Every release bundle passes here, including those that Xcode and Gradle ask for.
const { getTransformOptions } = config.transformer;
config.transformer.getTransformOptions = async (entries, options, ...rest) => {
  if (!options.dev) checkReleaseSettings(process.env);
  const defaults = await getTransformOptions(entries, options, ...rest);
  // A module runs when it is first used, which keeps most of them out of the launch.
  return { ...defaults, transform: { ...defaults.transform, inlineRequires: true } };
};

module.exports = config;
