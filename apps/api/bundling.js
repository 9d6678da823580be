import { readFile } from "node:fs/promises";

const { dependencies } = JSON.parse(await readFile(new URL("../../package.json", import.meta.url), "utf8"));

/** @type {import("esbuild").BuildOptions} */
export const bundling = {
  absWorkingDir: import.meta.dirname,
  entryPoints: { fieldvisit: "src/cli/main.ts", converter: "src/materials/converter.js" },
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node20",
  // These carry native code or WebAssembly, so npm installs them beside the bundle.
  external: Object.keys(dependencies),
  // The CommonJS libraries inside the bundle load Node's own modules with require.
  banner: {
    js: 'import { createRequire as requireFrom } from "node:module"; const require = requireFrom(import.meta.url);',
  },
  logLevel: "warning",
};
