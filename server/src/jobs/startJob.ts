import type { FastifyBaseLogger } from "fastify"

/** Every server process runs each job, so `run` must be safe concurrently. */
export type Job = {
  name: string
  /** From the end of one run to the start of the next. */
  intervalMs: number
  run: () => Promise<void>
}

/**
 * Runs `job` now and then periodically. Returns a function that stops it and
 * resolves when the run in progress has ended.
 */
export function startJob(
  job: Job,
  log: Pick<FastifyBaseLogger, "error">
): () => Promise<void> {
  let timer: NodeJS.Timeout | undefined
  let currentRun = runAndReschedule()

  async function runAndReschedule(): Promise<void> {
    try {
      await job.run()
    } catch (error) {
      log.error({ err: error }, `Job ${job.name} failed`)
    }
    timer = setTimeout(() => {
      currentRun = runAndReschedule()
    }, job.intervalMs)
  }

  return async function stopJob() {
    await currentRun
    clearTimeout(timer)
  }
}
