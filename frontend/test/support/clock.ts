/** A Wednesday afternoon in Suriname, far from the end of a day, week, month or year. */
const START_TIME = new Date('2027-01-13T17:00:00-03:00');

/** Starts `Date` at START_TIME and keeps it running. Timers stay real. */
export function resetClock(): void {
  jest.useFakeTimers({
    now: START_TIME,
    advanceTimers: true,
    doNotFake: [
      'cancelAnimationFrame',
      'cancelIdleCallback',
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'requestAnimationFrame',
      'requestIdleCallback',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
}
