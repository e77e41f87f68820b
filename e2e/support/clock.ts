/** Starts the tests, the browsers and the server at one fixed time, from which their clocks run. */

const CLOCK_START = '2027-01-09T10:00:00Z';

/** A global setup. Playwright's workers and the server's processes inherit the variable. */
export default function setClockOffset(): void {
  process.env.CLOCK_OFFSET_MS = String(Date.parse(CLOCK_START) - Date.now());
}

export function getClockOffsetMs(): number {
  return Number(process.env.CLOCK_OFFSET_MS);
}

/**
 * Adds offsetMs to the current time. Playwright's clock would also replace the timers, and works
 * only in a page. This function is sent to pages as source text, so it uses only globals.
 */
export function shiftClock(offsetMs: number): void {
  const readRealTime = Date.now;
  Date.now = () => readRealTime() + offsetMs;
  globalThis.Date = new Proxy(Date, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [target.now()], newTarget),
  });
}
