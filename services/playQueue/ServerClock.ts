const TOLERANCE_MS = 100;

/** The server's time, estimated from the device's clock and the offset seen in responses. */
export class ServerClock {
  constructor(
    private readonly getDeviceTime: () => number,
    private offsetMs: number,
    private readonly onOffsetChange: (offsetMs: number) => void,
  ) {}

  getTime(): number {
    return this.getDeviceTime() + this.offsetMs;
  }

  /** Runs `sendRequest`, and corrects the offset if the response's time contradicts it. */
  async measureRequest<Response extends { serverTime: string }>(
    sendRequest: () => Promise<Response>,
  ): Promise<Response> {
    const sentAt = this.getDeviceTime();
    const response = await sendRequest();
    const halfRoundTripMs = (this.getDeviceTime() - sentAt) / 2;
    const sampleMs = Math.round(Date.parse(response.serverTime) - sentAt - halfRoundTripMs);
    // A sample is only as precise as half its round trip, so a slow one changes nothing.
    if (Math.abs(sampleMs - this.offsetMs) > halfRoundTripMs + TOLERANCE_MS) {
      this.offsetMs = sampleMs;
      this.onOffsetChange(sampleMs);
    }
    return response;
  }
}
