import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { build, type Plugin } from "esbuild";
import { bundling } from "../../bundling.js";

/** Builds the command as it is shipped, into a folder from which its libraries can be found. */
export async function buildCommand(plugins: Plugin[] = []) {
  const parent = join(import.meta.dirname, "../../node_modules/.cache");
  mkdirSync(parent, { recursive: true });
  const outdir = mkdtempSync(join(parent, "command-"));
  await build({ ...bundling, outdir, plugins });
  writeFileSync(join(outdir, "package.json"), '{ "type": "module" }');
  return { bundle: join(outdir, "fieldvisit.js"), remove: () => rmSync(outdir, { recursive: true }) };
}

export async function setup(project) {
  const { bundle, remove } = await buildCommand();
  project.provide("bundle", bundle);
  return remove;
}
