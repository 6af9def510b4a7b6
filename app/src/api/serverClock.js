// A smaller difference is only the time that the answer spent on its way.
const TOLERANCE_MS = 10_000;

let offsetMs = 0;

/** Takes the server's time from an answer's Date header, since a phone's own clock may be wrong. */
export const setServerClock = date => {
  const differenceMs = Date.parse(date) - Date.now();
  if (Math.abs(differenceMs - offsetMs) > TOLERANCE_MS) offsetMs = differenceMs;
};

export const onServerClock = phoneTimeMs => phoneTimeMs + offsetMs;
