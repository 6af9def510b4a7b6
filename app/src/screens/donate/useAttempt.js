import { useCallback, useEffect, useState } from 'react';
import { isRefusal } from '../../api';
import { sendDonation } from '../../services/donationService';
import {
  loadAttempt,
  newAttempt,
  removeAttempt,
  saveAttempt,
  setAsideIfOld,
} from './attempts';

/** The attempt to give to a campaign: undefined while it is read from the phone, null when there is none. */
const useAttempt = campaignId => {
  const [attempt, setAttempt] = useState();

  useEffect(() => {
    if (campaignId) loadAttempt(campaignId).then(setAttempt);
  }, [campaignId]);

  const keep = useCallback(next => {
    setAttempt(next);
    return saveAttempt(next);
  }, []);

  /** Rejects only when it is certain that no donation was made. */
  const pay = async fields => {
    const fresh = newAttempt({ campaignId, ...fields });
    await saveAttempt(fresh);
    const donationId = await sendDonation(fresh).then(
      donation => donation.id,
      async error => {
        if (!isRefusal(error)) return error.details?.donationId;
        await (attempt ? saveAttempt(attempt) : removeAttempt(campaignId));
        throw error;
      },
    );
    await keep({ ...fresh, donationId });
  };

  const adopt = useCallback(
    donation => keep(setAsideIfOld({ ...attempt, donationId: donation.id })),
    [attempt, keep],
  );

  const resend = async () => {
    const donationId = await sendDonation(attempt).then(
      donation => donation.id,
      error => {
        // A first word from the server is progress, even if it is "payment service unavailable".
        if (!attempt.donationId && error.details?.donationId)
          return error.details.donationId;
        throw error;
      },
    );
    await keep({ ...attempt, donationId, startedAt: Date.now() });
  };

  return {
    attempt,
    pay,
    adopt,
    resend,
    setAside: () => keep({ ...attempt, isSetAside: true }),
  };
};

export default useAttempt;
