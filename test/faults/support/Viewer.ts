import { get, type ClientRequest, type IncomingMessage } from 'node:http';

import { createParser } from 'eventsource-parser';

const RECONNECT_DELAY_MS = 250;
// Parsing every document in full would make thousands of viewers the bottleneck.
const GAME_VERSION_PATTERN = /"gameVersion":(\d+)/;

/** Follows a game's stream. When it drops, reconnects to the next of `apiUrls`. */
export class Viewer {
  gameVersion = 0;
  documentCount = 0;
  private attemptCount = 0;
  private isClosed = false;
  private request?: ClientRequest;
  private response?: IncomingMessage;

  constructor(
    private readonly apiUrls: string[],
    readonly gameId: string,
  ) {
    this.connect();
  }

  pauseReading(): void {
    this.response?.pause();
  }

  resumeReading(): void {
    this.response?.resume();
  }

  close(): void {
    this.isClosed = true;
    this.request?.destroy();
  }

  private connect(): void {
    if (this.isClosed) return;
    const apiUrl = this.apiUrls[this.attemptCount % this.apiUrls.length];
    this.attemptCount += 1;
    const parser = createParser({
      onEvent: ({ event, data }) => {
        if (event !== 'game') return;
        this.documentCount += 1;
        this.gameVersion = Number(GAME_VERSION_PATTERN.exec(data)?.[1]);
      },
    });
    this.request = get(`${apiUrl}/games/${this.gameId}/stream`, { agent: false }, (response) => {
      this.response = response.setEncoding('utf8').on('data', (chunk) => parser.feed(chunk));
    })
      // Every failure also ends in 'close'.
      .on('error', () => {})
      .on('close', () => setTimeout(() => this.connect(), RECONNECT_DELAY_MS));
  }
}
