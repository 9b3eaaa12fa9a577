const { getDefaultConfig } = require('expo/metro-config');
const { version } = require('../package.json');

/** Returns the Metro config that the release root and the dev root share. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);

  // Exports inline these values, and Metro's cache key does not cover them.
  config.cacheVersion = JSON.stringify([version, process.env.EXPO_PUBLIC_API_URL]);

  // Inline requires defer each module's evaluation to its first use, which shortens start-up.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  return config;
}

module.exports = { createMetroConfig };
