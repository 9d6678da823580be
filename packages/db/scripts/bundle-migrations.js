// Gathers the generated SQL into one file that the server's bundle can import.
import { writeFileSync } from "node:fs";
import { readMigrationFiles } from "drizzle-orm/migrator";

const migrations = readMigrationFiles({ migrationsFolder: "migrations" }).map(({ hash, sql }) => ({ hash, sql }));
writeFileSync("migrations/bundled.json", `${JSON.stringify(migrations, null, 2)}\n`);
