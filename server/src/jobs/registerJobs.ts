import { millisecondsInHour, millisecondsInMinute } from "date-fns/constants"
import type { FastifyInstance } from "fastify"

import { deleteExpiredCredentials } from "../auth/deleteExpiredCredentials"
import type { ServerContext } from "../context"
import { deleteExpiredUploads } from "../media/deleteUploads"
import { sendOrderReminders } from "../reminders/sendOrderReminders"
import { type Job, startJob } from "./startJob"

function listJobs(context: ServerContext): Job[] {
  const { db, clock } = context
  return [
    {
      name: "sendOrderReminders",
      intervalMs: millisecondsInMinute / 2,
      run: (signal) => sendOrderReminders(context, signal),
    },
    {
      name: "deleteExpiredCredentials",
      intervalMs: millisecondsInHour,
      run: () => deleteExpiredCredentials(db, clock.now()),
    },
    {
      name: "deleteExpiredUploads",
      intervalMs: millisecondsInHour,
      run: () => deleteExpiredUploads(db, clock.now()),
    },
  ]
}

/** Runs the periodic jobs from the start of `server` until it closes. */
export function registerJobs(
  server: FastifyInstance,
  context: ServerContext
): void {
  let stopFunctions: (() => Promise<void>)[] = []
  server.addHook("onReady", async () => {
    stopFunctions = listJobs(context).map((job) => startJob(job, server.log))
  })
  server.addHook("onClose", async () => {
    await Promise.all(stopFunctions.map((stopJob) => stopJob()))
  })
}
