import { defineConfig, globalIgnores } from "eslint/config";
import expoConfig from "eslint-config-expo/flat.js";

const testFiles = ["**/*.test.{ts,tsx}", "**/*.spec.ts", "tests/**"];

const devImports = {
  regex: "^(@/|(\\.\\.?/)+)(dev|tests|scripts)/",
  message: "Production code must not import dev/, tests/ or scripts/.",
};
const deviceImplementationImports = {
  regex: "^@/(lib/device/expo|components/device)/",
  message: "Only index.tsx imports a device implementation; use the DeviceServices interface.",
};

export default defineConfig([
  globalIgnores([
    "**/generated/",
    "**/dist/",
    "**/.expo/",
    ".cache/",
    "android/",
    "ios/",
    "playwright-report/",
    "test-results/",
  ]),
  expoConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          alphabetize: { order: "asc" },
          "newlines-between": "always",
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
        },
      ],
      "max-lines": ["error", 300],
      "no-nested-ternary": "error",
      // It reports only what the React Compiler would skip, and no build here uses that compiler.
      "react-hooks/incompatible-library": "off",
    },
    settings: { "import/internal-regex": "^@/" },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.{ts,tsx}"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      // tsc checks these, without parsing each dependency a second time.
      "import/default": "off",
      "import/export": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: testFiles,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["{app,common,components,constants,desk,hooks,lib}/**"],
    ignores: testFiles,
    rules: { "no-restricted-imports": ["error", { patterns: [devImports, deviceImplementationImports] }] },
  },
  {
    files: ["index.tsx", "app.config.ts"],
    rules: { "no-restricted-imports": ["error", { patterns: [devImports] }] },
  },
]);
