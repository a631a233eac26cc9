import js from "@eslint/js";
import { createTypeScriptImportResolver } from "eslint-import-resolver-typescript";
import { importX } from "eslint-plugin-import-x";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import typescriptEslint from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "e2e/*.spec.ts"];
const PHONE_FILES = ["{apps/mobile,packages/*/src}/**/*.{ts,tsx}"];

const resolveSourceDirectories = (...names) => names.map((name) => `apps/mobile/src/${name}`);

/** Each zone forbids the files under `target` to import the files under `from`. */
const LAYER_ZONES = [
  { target: "packages", from: "apps" },
  { target: "packages/shared", from: ["packages/planning", "packages/catalogue"] },
  { target: "apps/mobile/src", from: "apps/mobile/app" },
  {
    target: resolveSourceDirectories("storage", "services", "components", "theme", "i18n"),
    from: resolveSourceDirectories("features"),
  },
  {
    target: resolveSourceDirectories("services", "components", "theme", "i18n"),
    from: resolveSourceDirectories("storage"),
  },
  {
    target: resolveSourceDirectories("storage", "services", "theme", "i18n"),
    from: resolveSourceDirectories("components"),
  },
  {
    target: ["apps/mobile/app", ...resolveSourceDirectories("features", "storage", "components")],
    from: resolveSourceDirectories("services/native"),
    message: "Only index.tsx imports the native adapters. Call useServices().",
  },
  {
    target: ["apps", "packages"],
    from: ["dev", "e2e"],
    message: "Production code never imports dev/ or e2e/.",
  },
];

const MISSING_HERMES_PROPERTIES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "Iterator", property: "from" },
  { object: "crypto", property: "randomUUID" },
  { object: "Intl", property: "RelativeTimeFormat" },
  { object: "Intl", property: "PluralRules" },
  { object: "Intl", property: "ListFormat" },
  { object: "Intl", property: "Segmenter" },
].map((restriction) => ({ ...restriction, message: "Hermes does not implement it." }));

const ITERATOR_HELPER_RESTRICTION = {
  selector:
    "MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]" +
    "[object.callee.property.name=/^(entries|keys|matchAll|values)$/]" +
    ":not([object.callee.object.name='Object'])",
  message: "Hermes has no iterator helpers. Spread the iterator into an array first.",
};

const WEB_BRANCH_RESTRICTION = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: "The app has no web branch. Put the stand-in in dev/preview.",
};

const ARIA_PROP_RESTRICTION = {
  selector:
    "JSXOpeningElement[name.name=/^(ActivityIndicator|CommunitySlider|ScrollView|Switch)$/]" +
    " > JSXAttribute[name.name=/^aria-(label|valuetext)$/]," +
    "JSXOpeningElement[name.name='Text'] > JSXAttribute[name.name='aria-live']",
  message:
    "On a phone this component ignores this aria-* prop. Use its accessibility* prop, or a View.",
};

export default defineConfig(
  globalIgnores([
    "**/{.expo,coverage,dist,playwright-report,test-results}/",
    "apps/mobile/{android,ios}/",
  ]),
  js.configs.recommended,
  {
    plugins: { "import-x": importX },
    settings: {
      "import-x/extensions": [".ts", ".tsx"],
      "import-x/parsers": { "@typescript-eslint/parser": [".ts", ".tsx"] },
      "import-x/ignore": ["node_modules"],
      "import-x/resolver-next": [createTypeScriptImportResolver({ project: "tsconfig.base.json" })],
    },
    rules: {
      eqeqeq: "error",
      "import-x/no-cycle": "error",
      "import-x/no-duplicates": "error",
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { sourceType: "commonjs", globals: globals.node },
  },
  { files: ["dev/testing/jest/*.js"], languageOptions: { globals: globals.jest } },
  {
    files: ["**/*.{ts,tsx,mts}"],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { disallowTypeAnnotations: false }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "import-x/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: LAYER_ZONES },
      ],
    },
  },
  {
    files: ["{apps/mobile,dev}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: TEST_FILES,
    plugins: { "react-hooks": reactHooks },
    rules: {
      "react-hooks/rules-of-hooks": "error",
      // A jest.mock factory runs before the file's imports.
      "@typescript-eslint/no-require-imports": "off",
    },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-properties": ["error", ...MISSING_HERMES_PROPERTIES],
      "no-restricted-syntax": [
        "error",
        ITERATOR_HELPER_RESTRICTION,
        WEB_BRANCH_RESTRICTION,
        ARIA_PROP_RESTRICTION,
      ],
    },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              group: ["@react-navigation/*"],
              message: "Import from expo-router/react-navigation.",
            },
            {
              regex: "^lucide-react-native$",
              allowTypeImports: true,
              message: "Import lucide-react-native/icons/<name>; the barrel doubles the bundle.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["packages/**/*.ts"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(@?expo|@?react)($|[-/])|/react-native",
              message: "Packages import neither React, React Native nor Expo.",
            },
          ],
        },
      ],
    },
  },
);
