const { getDefaultConfig } = require('expo/metro-config');

/** The bundler configuration of both project roots: this directory and dev/. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.sourceExts.push('sql');
  // Evaluates a module at its first use, so that the launch skips the libraries of other screens.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}

module.exports = { createMetroConfig };
