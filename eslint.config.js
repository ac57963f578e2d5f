const { readdirSync } = require("node:fs");

const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

// A layer may import from the layers after it, and from none before it.
const LAYERS = [
  ["./scripts", "./bench", "./tests", "./e2e"],
  ["./app"],
  ["./src/providers"],
  ["./src/components"],
  ["./src/hooks"],
  ["./src/stores"],
  ["./src/services"],
  ["./src/validations"],
  ["./src/utils"],
  ["./src/types", "./src/theme"],
];
const AREAS = readdirSync("src/components").filter((folder) => folder !== "ui");

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: ["./app", "./src/components"], from: "./src/services", message: "Go through a hook." },
  { target: "./src/components/ui", from: AREAS.map((area) => `./src/components/${area}`) },
];

// Node and browsers have all of these, so no test would notice.
const message = "Hermes, the phone's JavaScript engine, lacks this.";
const missingMethods = ["toSorted", "isWellFormed", "toWellFormed", "fromAsync", "groupBy"];
const missingIntl = [
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
  "ListFormat",
  "DisplayNames",
  "Locale",
];
const missingGlobals = [
  "crypto",
  "Buffer",
  "Iterator",
  "Temporal",
  "window",
  "document",
  "navigator",
  "localStorage",
];

module.exports = defineConfig([
  globalIgnores(["dist", ".expo", "android", "ios", "test-results", "expo-env.d.ts"]),
  expo,
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", ["sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["{app,src,scripts,bench}/**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "import/no-restricted-paths": ["error", { zones }],
    },
  },
  {
    files: ["{app,src}/**/*.{ts,tsx}"],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // Await it, or give it to `inBackground`.
      "@typescript-eslint/no-floating-promises": ["error", { ignoreVoid: false }],
    },
  },
  {
    files: ["{app,src}/**/*.{ts,tsx}"],
    ignores: ["**/*.web.{ts,tsx}"],
    rules: {
      "no-restricted-globals": ["error", ...missingGlobals.map((name) => ({ name, message }))],
      "no-restricted-properties": [
        "error",
        ...missingMethods.map((property) => ({ property, message })),
        ...missingIntl.map((property) => ({ object: "Intl", property, message })),
        { object: "Intl", property: "NumberFormat", message: "It throws on a bigint in Hermes." },
        { property: "toLocaleString", message: "Use utils/money or utils/dates." },
      ],
    },
  },
]);
