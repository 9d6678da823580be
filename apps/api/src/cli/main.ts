#!/usr/bin/env node
import { Command } from "commander";
import { version } from "../../../../package.json";
import { backup, restore } from "./backupCommands";
import { createAdmin } from "./createAdmin";
import { demo } from "./demo";
import { inOneLine } from "./failure";
import { serve } from "./serve";
import { DATA_FOLDER, dataOption, DEMO_FOLDER, scaleOption, serverOptions } from "./settings";

// Compose files and unit files leave unused settings empty.
for (const [name, value] of Object.entries(process.env)) if (value === "") delete process.env[name];

const program = new Command("fieldvisit").description("The server for a field team's medical visits.").version(version);

function command(usage: string, summary: string, options = [dataOption(DATA_FOLDER)]): Command {
  const added = program.command(usage).description(summary);
  for (const option of options) added.addOption(option);
  return added;
}

command("serve", "run the API and the browser app for a real company", [
  dataOption(DATA_FOLDER),
  ...serverOptions("info"),
])
  .addHelpText("after", "\nWith no users yet, it creates an administrator from ADMIN_EMAIL and ADMIN_PASSWORD.")
  .action(serve);

command("demo", "run the same over a fictional company, and print a sign-in for each role", [
  dataOption(DEMO_FOLDER),
  ...serverOptions("warn"),
  scaleOption(),
]).action(demo);

command("create-admin", "add an administrator, with the password in ADMIN_PASSWORD or a generated one")
  .option("--email <address>", "the address to sign in with (env: ADMIN_EMAIL)")
  .option("--name <name>", "the name that others see (default: Administrator)")
  .option("--reset", "give an existing administrator a new password instead", false)
  .action(createAdmin);

command("backup <file>", "write the whole company to one file")
  .option("--replace", "overwrite the file if it exists", false)
  .action(backup);

command("restore <file>", "load a backup into an empty database")
  .option("--replace", "erase the company that the database holds", false)
  .action(restore);

program.addHelpText("afterAll", "\nSet DATABASE_URL to use PostgreSQL in place of the data folder (not for demo).");

await program.parseAsync().catch((error: unknown) => program.error(`error: ${inOneLine(error)}`));
