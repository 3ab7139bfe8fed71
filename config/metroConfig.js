const { getDefaultConfig } = require('expo/metro-config');

/** Returns Expo's Metro config with inline requires, so a module is evaluated on its first use. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
