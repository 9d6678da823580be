import { defineConfig } from "vitest/config";

// Creating a database takes seconds, and many more on a busy machine.
export default defineConfig({ test: { testTimeout: 120_000, hookTimeout: 120_000 } });
