const { getSentryExpoConfig } = require("@sentry/react-native/metro");
const { withNativeWind } = require("nativewind/metro");

// Expo's default config, plus the debug ids that match a crash report to its source map.
const config = getSentryExpoConfig(__dirname);

// expo-sqlite loads a WebAssembly build of SQLite in the browser preview.
config.resolver.assetExts.push("wasm");

// Evaluates each module on first use instead of at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = withNativeWind(config, { input: "./global.css", inlineRem: 16 });
