export const HOUR_S = 3600;
export const DAY_S = 24 * HOUR_S;

/** Every stored time comes from here, in the API's own format, which sorts as text. */
export const now = () => new Date().toISOString();

export const secondsFromNow = seconds =>
  new Date(Date.now() + seconds * 1000).toISOString();

export const secondsSince = time => (Date.now() - Date.parse(time)) / 1000;
