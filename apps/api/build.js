import { build } from "esbuild";
import { bundling } from "./bundling.js";

await build({ ...bundling, outdir: "dist" });
