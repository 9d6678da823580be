import { defineConfig } from "vitest/config";

// TEST_DATABASE_URL chooses the engine: the API's tests run on either, and each process test is written for one.
const onPostgres = Boolean(process.env.TEST_DATABASE_URL);

export default defineConfig({
  test: {
    // Creating a database takes seconds, and many more on a busy machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    exclude: ["**/node_modules/**", ...(onPostgres ? [] : ["**/*.postgres.test.ts"])],
    projects: [
      { extends: true, test: { name: "api", exclude: ["test/process/**"] } },
      {
        extends: true,
        test: {
          name: "process",
          include: [onPostgres ? "test/process/*.postgres.test.ts" : "test/process/*.test.ts"],
          globalSetup: "test/process/bundle.ts",
          testTimeout: 600_000,
        },
      },
    ],
  },
});
