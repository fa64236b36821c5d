import pg from "pg"

const RECONNECT_DELAY_MS = 1000
const PROBE_INTERVAL_MS = 15_000
const QUERY_TIMEOUT_MS = 5000

type ListenerOptions = {
  databaseUrl: string
  channels: string[]
  onNotification: (channel: string, payload: string) => void
  onConnect: () => void
  onDisconnect: (error: unknown) => void
}

/** Keeps one LISTEN connection open, and reconnects after losing it. */
export class NotificationListener {
  isListening = false
  private client: pg.Client | null = null
  private probeTimer?: NodeJS.Timeout
  private reconnectTimer?: NodeJS.Timeout

  constructor(private readonly options: ListenerOptions) {}

  async connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.options.databaseUrl,
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    })
    const onError = (error: unknown): void => this.handleError(client, error)
    this.client = client
    client.on("error", onError)
    client.on("notification", ({ channel, payload = "" }) =>
      this.options.onNotification(channel, payload)
    )
    // An idle connection never notices a silent network failure.
    this.probeTimer = setInterval(() => {
      client.query("SELECT 1").catch(onError)
    }, PROBE_INTERVAL_MS)

    try {
      await client.connect()
      for (const channel of this.options.channels) {
        await client.query(`LISTEN ${channel}`)
      }
      this.isListening = true
      this.options.onConnect()
    } catch (error) {
      onError(error)
    }
  }

  async disconnect(): Promise<void> {
    const client = this.client
    this.client = null
    this.isListening = false
    clearInterval(this.probeTimer)
    clearTimeout(this.reconnectTimer)
    await client?.end()
  }

  private handleError(client: pg.Client, error: unknown): void {
    if (client !== this.client) {
      return
    }
    void this.disconnect()
    this.options.onDisconnect(error)
    this.reconnectTimer = setTimeout(() => this.connect(), RECONNECT_DELAY_MS)
  }
}
