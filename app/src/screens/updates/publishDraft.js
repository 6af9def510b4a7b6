import { v4 as uuid } from 'uuid';
import { isRefusal } from '../../api';
import { postUpdate } from '../../services/updateService';
import { bodyOf, refusedInputs } from './updateDraft';

export const wasPublishedEarlier = error =>
  error?.code === 'idempotency_conflict';

/**
 * Publishes a draft at most once, however many replies are lost. The key outlasts edits too, so
 * an edited draft whose first version did arrive is refused and not posted beside it.
 */
export const publishDraft = async (campaignId, draft, clean) => {
  const setKey = key => draft.set(values => ({ ...values, key }));
  const key = clean.key ?? uuid();
  await setKey(key);
  try {
    await postUpdate(campaignId, bodyOf(clean), key);
  } catch (error) {
    // Refusing a later try says nothing of an earlier one that was never answered.
    if (wasPublishedEarlier(error) || (isRefusal(error) && !clean.key))
      await setKey(null);
    throw Object.assign(error, { fields: refusedInputs(error, clean) });
  }
};
