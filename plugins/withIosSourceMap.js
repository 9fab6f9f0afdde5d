const { withXcodeProject } = require('expo/config-plugins');

/**
 * Writes a source map in iOS release builds, as Android does by default. Hermes then leaves its debug
 * information, over 1 MB, out of the bundle.
 */
module.exports = function withIosSourceMap(expoConfig) {
  return withXcodeProject(expoConfig, (config) => {
    config.modResults.addBuildProperty('SOURCEMAP_FILE', '"$(PROJECT_DIR)/main.jsbundle.map"', 'Release');
    return config;
  });
};
