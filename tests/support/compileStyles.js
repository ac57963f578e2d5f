const { execFileSync } = require("node:child_process");

/** Compiles the app's classes as Metro does for a phone, once for all of Jest's workers. */
module.exports = function compileStyles() {
  process.env.NATIVE_CSS = execFileSync("npx", ["tailwindcss", "--input", "src/theme/global.css"], {
    env: { ...process.env, NATIVEWIND_OS: "native" },
    stdio: ["ignore", "pipe", "ignore"],
  }).toString();
};
