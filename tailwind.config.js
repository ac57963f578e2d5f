const { colors, fonts, type, radii, sizes } = require("./src/theme/tokens.json");

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));
const px = (size) => `${size}px`;
const rem = (size) => `${size / 16}rem`;
const steps = [0, 0.5, 1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10, 12];

module.exports = {
  content: ["./app/**/*.tsx", "./src/**/*.tsx"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // Each weight is a font family of its own, so `font-bold` must not also set a weight.
  corePlugins: { fontWeight: false },
  theme: {
    // Tailwind colours placeholders with gray-400.
    colors: { ...colors, gray: { 400: colors.quiet } },
    fontFamily: mapValues(fonts, (family) => [family, "sans-serif"]),
    // Text follows the browser's text size and spacing does not, as on a phone.
    fontSize: mapValues(type, (sizeAndLeading) => sizeAndLeading.map(rem)),
    spacing: {
      ...Object.fromEntries(steps.map((step) => [step, px(step * 4)])),
      ...mapValues(sizes, px),
    },
    extend: { borderRadius: mapValues(radii, px) },
  },
};
