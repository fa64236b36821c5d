import type { FastifyBaseLogger } from "fastify"

/** Every server process runs each job, so `run` must be safe concurrently. */
export type Job = {
  name: string
  /** From the end of one run to the start of the next. */
  intervalMs: number
  /** `signal` aborts at shutdown, so that a long run can end early. */
  run: (signal: AbortSignal) => Promise<void>
}

/**
 * Runs `job` now and then periodically. Returns a function that stops it and
 * resolves when the run in progress has ended.
 */
export function startJob(
  job: Job,
  log: Pick<FastifyBaseLogger, "error">
): () => Promise<void> {
  const abortController = new AbortController()
  let timer: NodeJS.Timeout | undefined
  let currentRun = runAndReschedule()

  async function runAndReschedule(): Promise<void> {
    try {
      await job.run(abortController.signal)
    } catch (error) {
      log.error({ err: error }, `Job ${job.name} failed`)
    }
    timer = setTimeout(() => {
      currentRun = runAndReschedule()
    }, job.intervalMs)
  }

  return async function stopJob() {
    abortController.abort()
    await currentRun
    clearTimeout(timer)
  }
}
