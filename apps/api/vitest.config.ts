import { defineConfig } from "vitest/config";

const needPostgres = process.env.TEST_DATABASE_URL ? [] : ["**/*.postgres.test.ts"];

export default defineConfig({
  test: {
    // Creating a database takes seconds, and many more on a busy machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    exclude: ["**/node_modules/**", ...needPostgres],
    projects: [
      { extends: true, test: { name: "api", exclude: ["test/process/**"] } },
      {
        extends: true,
        test: {
          name: "process",
          include: ["test/process/*.test.ts"],
          globalSetup: "test/process/bundle.ts",
          testTimeout: 300_000,
        },
      },
    ],
  },
});
