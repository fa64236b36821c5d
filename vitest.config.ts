import { defineConfig } from "vitest/config"

export default defineConfig({
  test: {
    projects: [
      { test: { name: "domain", dir: "domain/src", isolate: false } },
      {
        test: {
          name: "server",
          include: ["server/src/**/*.test.ts", "dev/server/**/*.test.ts"],
          globalSetup: "server/src/testing/globalSetup.ts",
          setupFiles: "server/src/testing/setup.ts",
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 15_000 } },
        },
      },
      {
        test: {
          name: "faults",
          dir: "e2e/faults",
          testTimeout: 60_000,
          hookTimeout: 60_000,
          expect: { poll: { timeout: 15_000 } },
        },
      },
      {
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
