const path = require("node:path");

const { colors, radii } = require("./src/theme/tokens");

/** @type {import("tailwindcss").Config} */
module.exports = {
  // Absolute, because the browser preview loads this file from another directory.
  content: [path.join(__dirname, "{app,src}/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      colors,
      borderRadius: Object.fromEntries(
        Object.entries(radii).map(([name, radiusPx]) => [name, `${radiusPx}px`]),
      ),
    },
  },
};
