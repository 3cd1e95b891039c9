/** The server corrects a device time by the same threshold. */
const MAX_CLOCK_SKEW_MS = 2 * 60_000;

let offsetMs = 0;

/** Returns the current time on the server's clock, which stored timestamps use. */
export function getServerTimeMs(): number {
  return Date.now() + offsetMs;
}

export function convertToServerTime(deviceTime: string): string {
  return new Date(Date.parse(deviceTime) + offsetMs).toISOString();
}

export function convertToDeviceTime(serverTime: Date): Date {
  return new Date(serverTime.getTime() - offsetMs);
}

/** `sentAtMs` is the device time of a request, and `serverTimeMs` the time of its response. */
export function updateClockOffset(sentAtMs: number, serverTimeMs: number): void {
  // The response can be of any moment since `sentAtMs`, so a slow request changes nothing.
  const isOffsetPlausible = (candidateMs: number): boolean =>
    serverTimeMs >= sentAtMs + candidateMs - MAX_CLOCK_SKEW_MS &&
    serverTimeMs <= Date.now() + candidateMs + MAX_CLOCK_SKEW_MS;

  offsetMs = [0, offsetMs].find(isOffsetPlausible) ?? serverTimeMs - sentAtMs;
}
