import { useCallback, useEffect, useState } from 'react';
import { isRefusal } from '../../api';
import { sendDonation } from '../../services/donationService';
import {
  forgetAttempt,
  loadAttempt,
  newAttempt,
  saveAttempt,
} from './attempts';

/** The attempt to give to a campaign: undefined while it is read from the phone, null when there is none. */
const useAttempt = campaignId => {
  const [attempt, setAttempt] = useState();

  useEffect(() => {
    loadAttempt(campaignId).then(setAttempt);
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
        await (attempt ? saveAttempt(attempt) : forgetAttempt(fresh));
        throw error;
      },
    );
    await keep({ ...fresh, donationId });
  };

  const adopt = useCallback(
    donation => keep({ ...attempt, donationId: donation.id }),
    [attempt, keep],
  );

  return {
    attempt,
    pay,
    adopt,
    resend: async () => adopt(await sendDonation(attempt)),
    setAside: () => keep({ ...attempt, isSetAside: true }),
  };
};

export default useAttempt;
