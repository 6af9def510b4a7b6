import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

const DURATION_MS = 700;
const STEP_MS = 40;

/** A number that climbs to its target. A fall shows at once, so it never claims more than there is. */
const useCountingUp = target => {
  const [shown, setShown] = useState(target);
  const [isMotionReduced, setMotionReduced] = useState(false);
  const reached = useRef(target);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(
      isReduced => isReduced && setMotionReduced(true),
    );
  }, []);

  useEffect(() => {
    if (reached.current === target) return undefined;
    const from = Math.min(reached.current, target);
    const startedAt = Date.now();
    const timer = setInterval(() => {
      const remaining = Math.max(0, 1 - (Date.now() - startedAt) / DURATION_MS);
      reached.current = Math.round(target - (target - from) * remaining ** 3);
      setShown(reached.current);
      if (reached.current === target) clearInterval(timer);
    }, STEP_MS);
    return () => clearInterval(timer);
  }, [target]);

  return isMotionReduced ? target : Math.min(shown, target);
};

export default useCountingUp;
