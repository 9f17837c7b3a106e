const BABEL_CONFIG_FILE = require.resolve("./apps/mobile/babel.config.js");

/** Name prefixes of the packages that publish ES modules, JSX or Flow instead of CommonJS. */
const TRANSFORMED_PACKAGES = [
  "@expo",
  "@react-native",
  "@rn-primitives",
  "@sentry",
  "@shopify/flash-list",
  "d3-",
  "expo",
  "fast-check",
  "lucide-react-native",
  "nativewind",
  "p-timeout",
  "pure-rand",
  "react-native",
  "sonner-native",
  "standard-navigation",
];

const sharedConfig = {
  roots: ["<rootDir>/apps", "<rootDir>/packages", "<rootDir>/dev"],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
};

function createTransform(platform) {
  const caller = { name: "metro", bundler: "jest", platform };
  return { "\\.(mjs|[jt]sx?)$": ["babel-jest", { configFile: BABEL_CONFIG_FILE, caller }] };
}

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["**/*.test.tsx", "<rootDir>/apps/**/*.test.ts"],
    transform: createTransform(platform),
    resolver: "react-native-reanimated/jest/resolver",
    setupFilesAfterEnv: ["<rootDir>/apps/mobile/test/setup.ts"],
  };
}

module.exports = {
  // The first screen test of a file also transforms the whole app.
  testTimeout: 120_000,
  // A worker that has loaded the app many times can need more than the default 500 ms to exit.
  workerGracefulExitTimeout: 5_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testMatch: ["<rootDir>/{packages,dev}/**/*.test.ts"],
      transform: createTransform("ios"),
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
