import type {
  PushGateway,
  PushMessage,
} from "../../app/src/services/events/PushGateway"

/** A gateway that emits scripted messages while a device is registered. */
export class FakePushGateway implements PushGateway {
  registeredDeviceId: string | null = null
  private readonly handlers: ((message: PushMessage) => void)[] = []

  register(deviceId: string): void {
    this.registeredDeviceId = deviceId
  }

  unregister(): void {
    this.registeredDeviceId = null
  }

  onMessage(handler: (message: PushMessage) => void): void {
    this.handlers.push(handler)
  }

  emitMessages(...messages: PushMessage[]): void {
    if (this.registeredDeviceId === null) {
      throw new Error("emitMessages requires a registered device")
    }
    for (const message of messages) {
      this.handlers.forEach((handler) => handler(message))
    }
  }
}
