import { afterEach, beforeEach, expect, it, vi } from "vitest"

import { startJob } from "../startJob"

function startTestJob(run: () => Promise<void>) {
  const log = { error: vi.fn() }
  const stopJob = startJob({ name: "example", intervalMs: 1000, run }, log)
  return { log, stopJob }
}

function runForFiveSeconds() {
  return new Promise<void>((resolve) => setTimeout(resolve, 5000))
}

beforeEach(() => {
  vi.useFakeTimers()
})

afterEach(() => {
  vi.useRealTimers()
})

it("runs at the start and after each interval", async () => {
  const run = vi.fn().mockResolvedValue(undefined)
  startTestJob(run)

  await vi.advanceTimersByTimeAsync(2000)

  expect(run).toHaveBeenCalledTimes(3)
})

it("logs a failure and runs again", async () => {
  const error = new Error("Connection terminated")
  const run = vi.fn().mockRejectedValueOnce(error).mockResolvedValue(undefined)
  const { log } = startTestJob(run)

  await vi.advanceTimersByTimeAsync(1000)

  expect(log.error.mock.calls).toEqual([[{ err: error }, "Job example failed"]])
  expect(run).toHaveBeenCalledTimes(2)
})

it("does not start a run while one is in progress", async () => {
  const run = vi.fn(runForFiveSeconds)
  startTestJob(run)

  await vi.advanceTimersByTimeAsync(5999)

  expect(run).toHaveBeenCalledTimes(1)
})

it("waits for the run in progress when it is stopped", async () => {
  const onStopped = vi.fn()
  void startTestJob(runForFiveSeconds).stopJob().then(onStopped)

  await vi.advanceTimersByTimeAsync(4999)
  expect(onStopped).not.toHaveBeenCalled()
  await vi.advanceTimersByTimeAsync(1)

  expect(onStopped).toHaveBeenCalled()
})

it("does not run again after it is stopped", async () => {
  const run = vi.fn(runForFiveSeconds)
  void startTestJob(run).stopJob()

  await vi.advanceTimersByTimeAsync(60_000)

  expect(run).toHaveBeenCalledTimes(1)
})
