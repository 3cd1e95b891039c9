/** Replaces the global WebSocket. It stays connecting until a test drives it. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) throw new Error('The app has not opened a WebSocket');
    return socket;
  }

  readonly sentMessages: string[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  send(message: string): void {
    this.sentMessages.push(message);
  }

  close(): void {
    this.isClosed = true;
  }

  acceptConnection(): void {
    this.onopen?.();
    this.receiveMessage({ type: 'ready' });
  }

  receiveMessage(message: { type: string; entity_id?: string; shop_id?: string | null }): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  dropConnection(code = 1006): void {
    this.onclose?.({ code });
  }
}
