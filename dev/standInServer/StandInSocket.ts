/** Replaces the global WebSocket. A test plays the server: nothing happens until it calls `open`. */
export class StandInSocket {
  static readonly OPEN = 1;
  static instances: StandInSocket[] = [];

  /** Returns the latest connection to `path` that is not closed. */
  static findOpen(path: string): StandInSocket | undefined {
    return StandInSocket.instances.findLast(({ url, isClosed }) => url.endsWith(path) && !isClosed);
  }

  readonly url: string;
  readonly sentMessages: unknown[] = [];
  readyState = 0;
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(url: string) {
    this.url = url;
    StandInSocket.instances.push(this);
  }

  send(data: string): void {
    this.sentMessages.push(JSON.parse(data));
  }

  close(): void {
    this.readyState = 3;
    this.isClosed = true;
  }

  open(): void {
    this.readyState = StandInSocket.OPEN;
    this.onopen?.();
  }

  /** Delivers `message` to the app, first completing the handshake if necessary. */
  receive(message: unknown): void {
    if (this.readyState === 0) this.open();
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  disconnect(code = 1006): void {
    this.close();
    this.onclose?.({ code });
  }
}
