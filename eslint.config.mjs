import { defineConfig } from "eslint/config"
import expoConfig from "eslint-config-expo/flat.js"
import { configs as typescriptConfigs } from "typescript-eslint"

const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**"]

export default defineConfig(
  { ignores: ["**/dist", "**/.expo", "apps/mobile/{android,ios}", ".data", "test-results"] },
  expoConfig,
  {
    rules: {
      // tsc and dependency-cruiser already resolve every import.
      "import/no-unresolved": "off",
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
      "no-nested-ternary": "error",
      "no-empty": "error",
    },
    settings: { "import/internal-regex": "^@(dev|test)?/" },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true, allowedNames: ["createStyles"] },
      ],
      "@typescript-eslint/no-deprecated": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_" }],
      // An adapter over a synchronous library is `async` so that a throw becomes a rejection.
      "@typescript-eslint/require-await": "off",
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ["apps/mobile/app/**", "packages/**"],
    ignores: TEST_FILES,
    rules: {
      // Hermes has none of these.
      "no-restricted-globals": ["error", "Buffer", "document", "window", "WebAssembly", "Worker"],
    },
  },
  { files: TEST_FILES, extends: [typescriptConfigs.recommended] },
)
