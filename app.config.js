const { version } = require("./package.json");
const { colors } = require("./src/theme/tokens.json");

// Only a development build may use the network, to load its code from Metro.
const isDevelopmentBuild = process.env.APP_VARIANT === "development";

const templatePermissions = [
  "SYSTEM_ALERT_WINDOW",
  "VIBRATE",
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  ...(isDevelopmentBuild ? [] : ["INTERNET"]),
];

module.exports = {
  name: "Stock Manager",
  slug: "stock-manager",
  scheme: "stockmanager",
  version,
  orientation: "portrait",
  userInterfaceStyle: "light",
  icon: "./src/assets/icon.png",
  ios: { bundleIdentifier: "app.stockmanager", supportsTablet: true },
  android: {
    package: "app.stockmanager",
    allowBackup: false,
    blockedPermissions: templatePermissions.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: "./src/assets/adaptive-icon.png",
      backgroundColor: colors.accent,
    },
  },
  web: { output: "single", favicon: "./src/assets/favicon.png" },
  plugins: [
    // Routes that load lazily would fail offline.
    ["expo-router", { asyncRoutes: false, sitemap: false }],
    [
      "expo-splash-screen",
      { image: "./src/assets/splash.png", imageWidth: 120, backgroundColor: colors.canvas },
    ],
    // The screens are in English. This plugin also keeps the app open when the language changes.
    ["expo-localization", { supportsRTL: false }],
    ["./plugins/withoutRestart", ["fontScale", "fontWeightAdjustment", "density", "navigation"]],
    ["./plugins/withLinkSchemes", ["tel", "mailto"]],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};
