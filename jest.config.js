const moduleNameMapper = {
  "\\.css$": "<rootDir>/tests/support/jest/empty-module.js",
  "^@/(.*)$": "<rootDir>/$1",
};

const sharedOptions = {
  moduleNameMapper,
  modulePathIgnorePatterns: ["<rootDir>/(android|ios|\\.cache)/"],
  clearMocks: true,
};

/** Each test file gets a server and a database of its own; see `getTestServer`. */
const serverOptions = {
  globalSetup: "<rootDir>/tests/support/jest/global-setup.js",
  globalTeardown: "<rootDir>/tests/support/jest/global-teardown.js",
  testEnvironment: "<rootDir>/tests/support/jest/server-environment.js",
};

function createNodeProject(displayName, options) {
  const caller = { name: "metro", bundler: "jest", platform: "web", isServer: true };
  return {
    ...sharedOptions,
    displayName,
    // babel.config.js would compile JSX to NativeWind's runtime, which loads React Native.
    transform: {
      "\\.[jt]sx?$": ["babel-jest", { configFile: false, presets: ["babel-preset-expo"], caller }],
    },
    // These packages ship only ES modules.
    transformIgnorePatterns: ["/node_modules/(?!(get-port|p-map)/)"],
    ...options,
  };
}

function createPhoneProject(platform, options) {
  return {
    ...sharedOptions,
    preset: `jest-expo/${platform}`,
    setupFilesAfterEnv: [
      "<rootDir>/tests/support/jest/library-mocks.ts",
      "<rootDir>/tests/support/jest/testing-library.ts",
    ],
    ...options,
  };
}

const platforms = ["ios", "android"];

/** @type {import("jest").Config} */
module.exports = {
  testTimeout: 60_000,
  projects: [
    createNodeProject("node", {
      testMatch: ["<rootDir>/{common,constants,desk,dev,lib,scripts}/**/*.test.{ts,tsx}"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/lib/device/expo/"],
      // These two also serve a file that selects jsdom in its docblock.
      testEnvironmentOptions: { customExportConditions: ["node"] },
      setupFiles: ["<rootDir>/tests/support/jest/text-encoding.ts"],
    }),
    ...platforms.map((platform) =>
      createPhoneProject(platform, {
        displayName: platform,
        testMatch: [
          "<rootDir>/{app,components,hooks,lib/device/expo}/**/*.test.{ts,tsx}",
          "<rootDir>/index.test.tsx",
        ],
      }),
    ),
    createNodeProject("sync", {
      ...serverOptions,
      testMatch: ["<rootDir>/tests/{dev-tools,stored-data,sync}/**/*.test.ts"],
    }),
    ...platforms.map((platform) =>
      createPhoneProject(platform, {
        ...serverOptions,
        displayName: `acceptance-${platform}`,
        testMatch: ["<rootDir>/tests/acceptance/**/*.test.{ts,tsx}"],
        testEnvironmentOptions: { customExportConditions: ["require", "react-native"] },
        // The React Native build of axios needs XMLHttpRequest, which Node lacks.
        moduleNameMapper: { ...moduleNameMapper, "^axios$": require.resolve("axios") },
      }),
    ),
    createNodeProject("faults", { testMatch: ["<rootDir>/tests/faults/**/*.test.ts"] }),
    createNodeProject("native", { testMatch: ["<rootDir>/tests/native/**/*.test.ts"] }),
  ],
};
