import js from "@eslint/js";
import prettierConfig from "eslint-config-prettier";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

const TEST_FILES = ["**/tests/**"];

const matchWorkspaces = (...names) => ({
  regex: `^(@ringnote/(${names.join("|")})|(\\.\\./)+(${names.join("|")})/)`,
  message: "This import crosses a workspace boundary. See docs/architecture.md.",
});

const restrictImports = (...patterns) => ({ "no-restricted-imports": ["error", { patterns }] });

/** The directories of `functions/features`, lowest layer first. Each imports only from lower layers. */
const FEATURE_LAYERS = [
  ["credentials", "push"],
  ["alerts", "connections", "crmOrg"],
  ["crmRecords", "reports", "signals"],
  ["briefings", "calendar", "competitors", "corrections", "mail", "risk", "suggestions"],
  ["chat", "crmRefresh", "polling"],
  ["crmSync", "reminders"],
  ["crmConnection"],
  ["authorization", "workspaces"],
  ["deletion", "singleSignOn"],
];

const restrictFeatureImports = (layer, index) => {
  const permitted = ["core", "providers", ...FEATURE_LAYERS.slice(0, index).flat()];
  return {
    files: layer.map((name) => `functions/features/${name}/**`),
    rules: restrictImports(matchWorkspaces("app", "dev"), {
      regex: `^(\\.\\./)+(?!(${permitted.join("|")})/)\\w+/`,
      message:
        "A feature imports only from the lower layers of FEATURE_LAYERS in eslint.config.js.",
    }),
  };
};

const HERMES_MESSAGE = "Hermes lacks this API on Android, on iOS or on both.";

/** Node and Chromium have these, so no test would fail. Listed for Hermes 250829098. */
const HERMES_RULES = {
  "no-restricted-globals": [
    "error",
    ...[
      "crypto",
      "Buffer",
      "Iterator",
      "FinalizationRegistry",
      "window",
      "document",
      "localStorage",
    ].map((name) => ({
      name,
      message: HERMES_MESSAGE,
    })),
  ],
  "no-restricted-syntax": [
    "error",
    ...[
      "MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
      "MemberExpression[object.name=/^(Object|Map|Array)$/][property.name=/^(groupBy|fromAsync)$/]",
      "CallExpression[callee.property.name=/^(toSorted|formatToParts|formatRange)$/]",
      "CallExpression[callee.property.name=/^(union|intersection|difference|is(Subset|Superset)Of)$/]",
      "Property[key.name=/^(notation|compactDisplay|signDisplay|dayPeriod|numberingSystem)$/]",
      "MemberExpression[object.name='globalThis'][property.name='crypto']",
      "Literal[regex.flags=/v/]",
      // Every other export of `uuid` reads `crypto.getRandomValues`.
      "ImportDeclaration[source.value='uuid'] > :matches(ImportSpecifier[imported.name!='v5'], ImportNamespaceSpecifier)",
    ].map((selector) => ({ selector, message: HERMES_MESSAGE })),
  ],
};

export default defineConfig(
  globalIgnores(["**/build/", "**/.expo/", "**/android/", "**/ios/", "test-results/"]),
  js.configs.recommended,
  tseslint.configs.strict,
  prettierConfig,
  {
    rules: {
      eqeqeq: "error",
      "no-console": "error",
      "@typescript-eslint/consistent-type-definitions": ["error", "type"],
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ["domains/**/*.ts"],
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(matchWorkspaces("app", "functions", "dev"), {
        regex: "^(react|expo|firebase|node:)",
        message: "domains/ is pure TypeScript: no React, Firebase or I/O.",
      }),
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now", message: "Pass the current time as a parameter." },
      ],
    },
  },
  {
    files: ["functions/**/*.ts"],
    ignores: TEST_FILES,
    rules: restrictImports(matchWorkspaces("app", "dev")),
  },
  FEATURE_LAYERS.map(restrictFeatureImports),
  {
    files: ["app/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: restrictImports(matchWorkspaces("functions", "dev"), {
      regex:
        "^(@ringnote/domains|date-fns|es-toolkit(/\\w+)?|@expo/vector-icons|@expo-google-fonts/inter)$",
      message: "Import a subpath: Metro bundles everything that an index module exports.",
    }),
  },
  { files: ["{app,domains}/**/*.{ts,tsx}"], ignores: TEST_FILES, rules: HERMES_RULES },
  { files: ["app/**/*.{ts,tsx}"], extends: [reactHooks.configs.flat.recommended] },
  {
    files: [...TEST_FILES, "**/*.js"],
    rules: {
      "@typescript-eslint/explicit-module-boundary-types": "off",
      "@typescript-eslint/no-non-null-assertion": "off",
    },
  },
  {
    files: ["{app,dev/phone,dev/preview}/**/*.js"],
    languageOptions: {
      sourceType: "commonjs",
      globals: { __filename: "readonly", process: "readonly" },
    },
    rules: { "@typescript-eslint/no-require-imports": "off" },
  },
  {
    files: ["dev/**", "benchmarks/**", "functions/scripts/**", "app/adapters/logger.ts"],
    rules: { "no-console": "off" },
  },
);
