const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns the dates of an event, in days from now. */
export function getWindow(startDay: number, endDay: number) {
  const toInstant = (day: number) => new Date(Date.now() + day * DAY_MS).toISOString();
  return { start_at: toInstant(startDay), end_at: toInstant(endDay) };
}
