import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { createRequire } from "node:module";
import { chromiumPath } from "./support/chromium";

if (!chromiumPath) {
  const leftOut = readdirSync(import.meta.dirname).filter((file) => file.endsWith(".spec.ts"));
  console.error(`No Chromium or Chrome was found, so these browser tests were left out: ${leftOut.join(", ")}.
Install one (on Debian: apt-get install chromium), or set CHROME_PATH to its executable.`);
  process.exit(process.env.CI ? 1 : 0);
}

const playwright = createRequire(import.meta.url).resolve("@playwright/test/cli");
process.exit(
  spawnSync(process.execPath, [playwright, "test", ...process.argv.slice(2)], { stdio: "inherit" }).status ?? 1,
);
