import { useEffect, useState } from 'react';

/** The time, read again at each interval. */
const useNow = intervalMs => {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
};

export default useNow;
