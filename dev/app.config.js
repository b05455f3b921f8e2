const { expo } = require('../app.json');

module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  scheme: expo.scheme,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  experiments: expo.experiments,
  platforms: [...expo.platforms, 'web'],
  plugins: [['expo-router', { sitemap: false }]],
  extra: { supportsRTL: false },
  web: { output: 'single', favicon: require.resolve('../assets/app/icon.png') },
};
