/** These packages have side effects, so they are evaluated where they are imported. */
const EAGER_PACKAGES = ['expo', 'expo-asset'];

// React Native evaluates each of its components at first use. Lazy imports make react-native-web do the same.
const webOptions = {
    disableImportExportTransform: false,
    lazyImports: (specifier) => !EAGER_PACKAGES.includes(specifier),
};

module.exports = { presets: [['babel-preset-expo', { web: webOptions }]] };
