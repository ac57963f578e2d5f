const BABEL = "\\.[jt]sx?$";
const UNCOMPILED =
  "react-native|@react-native|expo|@expo|standard-navigation|nativewind|@exodus|saxen";

/** Compiles as Metro does for that platform, React Compiler included. */
function transformFor(platform) {
  const [transformer, options] = require(`jest-expo/${platform}/jest-preset`).transform[BABEL];
  const caller = { ...options.caller, supportsReactCompiler: true };
  return { [BABEL]: [transformer, { ...options, caller }] };
}

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ["<rootDir>/tests/screens/**/*.test.ts"],
  transform: transformFor(platform),
  resolver: "react-native-reanimated/jest/resolver",
  moduleNameMapper: { "\\.css$": "<rootDir>/tests/support/noStyles.js" },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNCOMPILED}))`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  setupFilesAfterEnv: ["<rootDir>/tests/support/phoneSetup.ts"],
});

module.exports = {
  globalSetup: "<rootDir>/tests/support/compileStyles.js",
  testTimeout: 120_000,
  projects: [
    {
      displayName: "logic",
      testMatch: ["<rootDir>/tests/logic/**/*.test.ts"],
      transform: transformFor("ios"),
      moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
      transformIgnorePatterns: ["/node_modules/(?!@exodus|saxen)"],
      setupFilesAfterEnv: ["<rootDir>/tests/support/logicSetup.ts"],
    },
    phone("ios"),
    phone("android"),
  ],
};
