import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';

export const STEP_FIELDS = {
  cause: ['category', 'title', 'region', 'orgId'],
  story: ['beneficiary', 'consent', 'story', 'photoKeys'],
  goal: ['goalTzs', 'endDate', 'payoutWalletId'],
  review: [],
};

export const STEPS = Object.keys(STEP_FIELDS);

/** A new campaign goes through the steps in order. An edit starts at the review, and returns to it. */
const useSteps = ({ isEdit }) => {
  const [step, setStep] = useState(isEdit ? 'review' : STEPS[0]);
  const scrollRef = useRef(null);
  const index = STEPS.indexOf(step);
  const hub = step === 'review' ? undefined : 'review';
  const previous = isEdit ? hub : STEPS[index - 1];
  const next = isEdit ? hub : STEPS[index + 1];

  const goTo = useCallback(name => {
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    setStep(name);
  }, []);

  useFocusEffect(
    useCallback(() => {
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        if (previous) goTo(previous);
        return Boolean(previous);
      });
      return () => listener.remove();
    }, [previous, goTo]),
  );

  return { step, number: index + 1, previous, next, goTo, scrollRef };
};

export default useSteps;
