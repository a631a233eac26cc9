const path = require("node:path");

const supportDirectory = path.join(__dirname, "../../dev/testing/jest");

/** Prefixes of the package names that publish ES modules or JSX only. */
const transformedPackagePrefixes = [
  "@expo",
  "@noble",
  "@react-native",
  "@scure",
  "@shopify",
  "expo",
  "lucide-react-native",
  "nativewind",
  "react-native",
  "standard-navigation",
  "uuid",
];

function createProjectConfig(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);
  return {
    preset,
    displayName: platform,
    rootDir: __dirname,
    roots: ["<rootDir>/src"],
    testMatch: ["**/*.test.tsx", "**/services/native/*.test.ts"],
    testEnvironment: path.join(supportDirectory, "skiaEnvironment.js"),
    resolver: path.join(supportDirectory, "resolver.js"),
    setupFiles: [
      "react-native-gesture-handler/jestSetup.js",
      "@shopify/react-native-skia/jestSetup.js",
    ],
    setupFilesAfterEnv: [path.join(supportDirectory, "setup.js")],
    transform: {
      "\\.mjs$": transform["\\.[jt]sx?$"],
      "\\.css$": "jest-expo/src/preset/assetFileTransformer.js",
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${transformedPackagePrefixes.join("|")})`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

/** Tests that render nothing run once, without the set-up that loads the router and Reanimated. */
const logicProjectConfig = {
  ...createProjectConfig("ios"),
  displayName: "logic",
  testMatch: ["**/*.test.ts"],
  testPathIgnorePatterns: ["/services/native/"],
  setupFiles: ["@shopify/react-native-skia/jestSetup.js"],
  setupFilesAfterEnv: [],
};

module.exports = {
  projects: [...["ios", "android"].map(createProjectConfig), logicProjectConfig],
  maxWorkers: "100%",
  // A worker retains the modules of each file that it has run.
  workerIdleMemoryLimit: "1GB",
  // With an empty cache, the first test of a file also transforms every module that it imports.
  testTimeout: 300_000,
};
