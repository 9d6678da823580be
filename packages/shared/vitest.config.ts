import { defineConfig } from "vitest/config";

// A property test's thousand runs take seconds on a busy machine.
export default defineConfig({ test: { testTimeout: 120_000 } });
