import { z } from 'zod';

import { getBackoffDelayMs } from '../backoff';
import { parseJson } from '../storage';
import { createStore } from '../store';
import { reportServerReachable } from './connectivity';
import { client } from './generated/client.gen';
import { REQUEST_TIMEOUT_MS } from './httpClient';
import type { ChangedEntity, EntityChange } from './invalidation';

export type LiveStatus = 'connecting' | 'live' | 'disconnected';

export type LiveConnectionOptions = {
  token: string;
  /** Events may have been missed before this call. */
  onReady(): void;
  onChange(change: EntityChange): void;
  /** The connection was refused, dropped or went silent. A reconnect is scheduled. */
  onDrop(): void;
};

/** The server pings every 25 s, so this allows for one late ping. */
const SILENCE_TIMEOUT_MS = 60_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

const messageSchema = z.object({ type: z.string(), shop_id: z.string().nullish() });

/** Keeps one WebSocket to `/events` open while it is enabled. */
export class LiveConnection {
  readonly status = createStore<LiveStatus>('disconnected');

  private socket: WebSocket | null = null;
  /** The silence timeout while a socket exists, and the reconnect delay otherwise. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private isEnabled = false;

  constructor(private readonly options: LiveConnectionOptions) {}

  setEnabled(isEnabled: boolean): void {
    if (isEnabled === this.isEnabled) return;
    this.isEnabled = isEnabled;
    this.failureCount = 0;
    if (isEnabled) this.openSocket();
    else this.closeSocket();
  }

  private openSocket(): void {
    const socket = new WebSocket(client.buildUrl({ url: '/events' }).replace(/^http/, 'ws'));
    socket.onopen = () => socket.send(JSON.stringify({ token: this.options.token }));
    socket.onmessage = ({ data }) => this.handleMessage(String(data));
    socket.onclose = () => this.handleDrop();
    this.socket = socket;
    this.status.setValue('connecting');
    this.setTimer(() => this.handleDrop(), REQUEST_TIMEOUT_MS);
  }

  private closeSocket(): void {
    clearTimeout(this.timer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
    this.status.setValue('disconnected');
  }

  private handleMessage(text: string): void {
    this.setTimer(() => this.handleDrop(), SILENCE_TIMEOUT_MS);
    reportServerReachable(true);
    const message = messageSchema.safeParse(parseJson(text)).data;
    if (message?.type === 'ready') {
      this.failureCount = 0;
      this.status.setValue('live');
      this.options.onReady();
    } else if (message?.type.includes('.')) {
      const entity = message.type.split('.')[0] as ChangedEntity;
      this.options.onChange({ entity, shopId: message.shop_id });
    }
  }

  private handleDrop(): void {
    this.closeSocket();
    const delayMs = getBackoffDelayMs(this.failureCount, MAX_RECONNECT_DELAY_MS);
    this.failureCount += 1;
    this.setTimer(() => this.openSocket(), delayMs);
    this.options.onDrop();
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }
}
