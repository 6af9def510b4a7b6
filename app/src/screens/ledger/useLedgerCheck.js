import { useEffect, useRef, useState } from 'react';
import { queryClient } from '../../api';
import { campaignQuery, totalsIn } from '../../services/campaignService';
import { lastCheck, runCheck } from './runCheck';

/** Totals older than the last check could only be compared by reading the whole ledger again. */
const totalsOnScreen = async (campaignId, checkedSeq) => {
  const query = campaignQuery(campaignId);
  if (queryClient.getQueryData(query.queryKey).seq < checkedSeq)
    await queryClient.fetchQuery({ ...query, staleTime: 0 });
  return totalsIn(queryClient.getQueryData(query.queryKey));
};

const useLedgerCheck = campaignId => {
  const [known, setKnown] = useState({});
  const [{ progress, error }, setRun] = useState({});
  const running = useRef(null);
  const checkedSeq = known.remembered?.head.seq ?? 0;

  useEffect(() => {
    lastCheck(campaignId).then(setKnown);
    // Nothing is downloaded for a screen that has been left.
    return () => running.current?.abort();
  }, [campaignId]);

  const start = async () => {
    if (running.current) return;
    running.current = new AbortController();
    const { signal } = running.current;
    setRun({ progress: {} });
    let failure;
    try {
      await runCheck(campaignId, {
        totals: await totalsOnScreen(campaignId, checkedSeq),
        signal,
        onProgress: ({ seq, lastSeq }) =>
          setRun({ progress: { seq, lastSeq } }),
      });
    } catch (thrown) {
      if (!signal.aborted) failure = thrown;
    }
    setKnown(await lastCheck(campaignId));
    setRun({ error: failure });
    running.current = null;
  };

  return {
    verdict: known.verdict,
    checkedSeq,
    progress,
    error,
    start,
    stop: () => running.current?.abort(),
  };
};

export default useLedgerCheck;
