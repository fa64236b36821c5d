import { defineConfig } from "vitest/config"

export default defineConfig({
  test: {
    // A worker has up to three pools of 10. PostgreSQL allows 100 connections,
    // which `npm test` shares with the browser tests.
    maxWorkers: 2,
    // No test replaces a module, so a worker loads each module once.
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 15_000 } },
    projects: [
      { extends: true, test: { name: "domain", dir: "domain/src" } },
      {
        extends: true,
        test: {
          name: "server",
          include: ["server/src/**/*.test.ts"],
          globalSetup: "server/src/testing/globalSetup.ts",
          setupFiles: "server/src/testing/setup.ts",
        },
      },
      { extends: true, test: { name: "dev", dir: "dev/server" } },
      { extends: true, test: { name: "faults", dir: "e2e/faults" } },
      {
        extends: true,
        test: {
          name: "android",
          dir: "e2e/android",
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
})
