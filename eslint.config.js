import js from "@eslint/js";
import i18next from "eslint-plugin-i18next";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const tests = ["**/*.test.*", "**/test/**", "e2e/**", "bench/**"];
const own = (...names) => names.flatMap((name) => [`@fieldvisit/${name}`, `@fieldvisit/${name}/*`]);
const appOnly = ["react", "react-*", "expo", "expo-*"];

/** Imports run one way: mobile → device → shared, and api → db → shared. */
const layer = (folder, group) => ({
  files: [`${folder}/src/**`],
  ignores: tests,
  rules: { "no-restricted-imports": ["error", { patterns: [{ group, message: "See docs/architecture.md." }] }] },
});

export default defineConfig(
  globalIgnores(["**/dist/", "**/dist-native/", "**/.expo/", "**/.fieldvisit*/", "**/test-results/"]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: { "@typescript-eslint/no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }] },
  },
  { files: ["apps/mobile/*.js", "**/*.cjs"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    files: ["{apps,packages}/*/src/**/*.{ts,tsx}"],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["apps/mobile/src/**/*.{ts,tsx}"],
    ignores: tests,
    plugins: { "react-hooks": reactHooks, i18next },
    rules: {
      // React Compiler remembers what components compute, which is safe only under these rules.
      ...reactHooks.configs.flat.recommended.rules,
      "react-hooks/exhaustive-deps": "error",
      "i18next/no-literal-string": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "ImportDeclaration[importKind='value'][source.value=/^(lucide-react-native(.icons)?|date-fns|@expo-google-fonts.outfit)$/]",
          message:
            "Metro bundles the whole package. Import one file: lucide-react-native/icons/map-pin, date-fns/addDays.",
        },
        {
          selector:
            ":matches(JSXFragment, JSXElement[openingElement.name.name!='Text']) > JSXExpressionContainer > Literal",
          message: "On a phone, text outside <Text> is an error, even a space.",
        },
      ],
    },
  },
  layer("packages/shared", [...own("db", "device", "api", "mobile"), ...appOnly, "node:*"]),
  layer("packages/device", [...own("db", "api", "mobile"), ...appOnly, "node:*"]),
  layer("packages/db", [...own("device", "api", "mobile"), ...appOnly]),
  layer("apps/api", [...own("device", "mobile"), ...appOnly]),
  layer("apps/mobile", [...own("db", "api"), "node:*"]),
);
