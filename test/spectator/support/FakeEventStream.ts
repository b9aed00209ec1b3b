import type { Services } from '@/services/types';

type ReadResult = ReadableStreamReadResult<Uint8Array>;

/** One connection to a game's stream, which a test writes to as the server would. */
class FakeConnection {
  private readonly results: ReadResult[] = [];
  private notifyReader = () => {};

  constructor(readonly signal: AbortSignal) {}

  async read(): Promise<ReadResult> {
    if (this.results.length === 0)
      await new Promise<void>((resolve) => (this.notifyReader = resolve));
    return this.results.shift()!;
  }

  sendBytes(value: Uint8Array): void {
    this.results.push({ done: false, value });
    this.notifyReader();
  }

  sendEvent(name: 'game' | 'heartbeat', data: unknown): void {
    this.sendBytes(encodeEvent(name, data));
  }

  close(): void {
    this.results.push({ done: true, value: undefined });
    this.notifyReader();
  }
}

export function encodeEvent(name: string, data: unknown): Uint8Array {
  return new TextEncoder().encode(`event: ${name}\r\ndata: ${JSON.stringify(data)}\r\n\r\n`);
}

export class FakeEventStream {
  readonly connections: FakeConnection[] = [];
  isReachable = true;

  get latestConnection(): FakeConnection {
    return this.connections.at(-1)!;
  }

  openStream: Services['openStream'] = async (_url, signal) => {
    this.connections.push(new FakeConnection(signal));
    if (!this.isReachable) throw new Error('The stream is unreachable.');
    return this.latestConnection;
  };
}
