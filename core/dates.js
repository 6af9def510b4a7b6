export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// East Africa Time is UTC+3 all year, so no zone database is needed.
export const EAST_AFRICA_OFFSET_MS = 3 * HOUR_MS;

/** The `YYYY-MM-DD` date in East Africa at a moment. */
export const eastAfricaDate = (moment = Date.now()) =>
  new Date(new Date(moment).getTime() + EAST_AFRICA_OFFSET_MS)
    .toISOString()
    .slice(0, 10);

export const addDays = (date, days) =>
  new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from, to) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** The time at which an East Africa date begins. */
export const startOfDate = date =>
  new Date(Date.parse(date) - EAST_AFRICA_OFFSET_MS).toISOString();

export function parseDate(input) {
  const isDate =
    typeof input === 'string' &&
    /^[12]\d{3}-\d{2}-\d{2}$/.test(input) &&
    !Number.isNaN(Date.parse(input)) &&
    addDays(input, 0) === input;
  return isDate ? { value: input } : { problem: { code: 'date_format' } };
}
