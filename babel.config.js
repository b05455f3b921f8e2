module.exports = function configureBabel(api) {
  api.cache(true);

  return {
    presets: ['babel-preset-expo'],
    // Bundles each generated migration as a string.
    plugins: [['inline-import', { extensions: ['.sql'] }]],
  };
};
