import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import useOnline from '../hooks/useOnline';
import {
  ensureUpload,
  isUploaded,
  useIsPreparing,
  useTransfers,
} from './uploads';

// Progress is left out, so that it redraws a file's tile and not the whole form.
const outcomeIn = transfer =>
  transfer?.progress === undefined ? transfer : undefined;

// In tenths, for the same reason.
const percentDone = (attachments, transfers) => {
  const done = attachments.reduce(
    (sum, each) =>
      sum + (isUploaded(each) ? 1 : (transfers[each.id]?.progress ?? 0)),
    0,
  );
  return Math.min(90, 10 * Math.floor((10 * done) / (attachments.length || 1)));
};

/**
 * Uploads a form's attachments and writes their keys into its value. Call it where the form
 * lives. Until `isReady`, `problem` says why the form cannot be sent.
 */
const useUploads = (attachments, onChange) => {
  const { t } = useTranslation();
  const isOnline = useOnline();
  const isPreparing = useIsPreparing();
  const outcomes = useTransfers(
    useShallow(all => attachments.map(({ id }) => outcomeIn(all[id]))),
  );
  const percent = useTransfers(all => percentDone(attachments, all));

  useEffect(() => {
    if (isOnline) attachments.forEach(ensureUpload);
  }, [attachments, isOnline]);

  useEffect(() => {
    const hasNewKey = (each, at) =>
      !isUploaded(each) && isUploaded(outcomes[at]);
    if (attachments.some(hasNewKey)) {
      onChange(
        attachments.map((each, at) =>
          hasNewKey(each, at) ? { ...each, ...outcomes[at] } : each,
        ),
      );
    }
  }, [attachments, outcomes, onChange]);

  if (!isPreparing && attachments.every(isUploaded)) return { isReady: true };
  const hasFailed = outcomes.some(outcome => outcome?.error);
  return {
    isReady: false,
    problem: hasFailed
      ? t('media.wait.failed')
      : t('media.wait.uploading', { percent }),
  };
};

export default useUploads;
