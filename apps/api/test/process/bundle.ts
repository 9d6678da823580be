import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { build } from "esbuild";
import { bundling } from "../../bundling.js";

/** Builds the command as it is shipped, beside its libraries but away from a `dist` that may be in use. */
export async function setup(project) {
  const parent = join(import.meta.dirname, "../../node_modules/.cache");
  mkdirSync(parent, { recursive: true });
  const outdir = mkdtempSync(join(parent, "command-"));
  await build({ ...bundling, outdir });
  writeFileSync(join(outdir, "package.json"), '{ "type": "module" }');
  project.provide("bundle", join(outdir, "fieldvisit.js"));
  return () => rmSync(outdir, { recursive: true });
}
