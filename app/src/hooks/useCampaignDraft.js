import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { LOCKED_FIELDS, wasApproved } from '#core/campaigns.js';
import { campaignFields } from '#core/fields.js';
import { uploadedPhotos } from '../media';
import { useUser } from '../store/session';
import { userStorage } from '../store/userStorage';
import useDraft from './useDraft';

const FIELDS = Object.keys(campaignFields);

const draftName = campaign => `campaign:${campaign?.id ?? 'new'}`;

export const fieldsOf = (record, names = FIELDS) =>
  Object.fromEntries(names.map(name => [name, record[name]]));

/**
 * A draft for `useForm`. Only the user's `changes` are saved, and they lie over the campaign as it
 * now is, so an old draft cannot bring back what has since been changed or locked.
 */
export const useCampaignDraft = (campaign, orgId) => {
  const region = useUser()?.region;
  const draft = useDraft(draftName(campaign), orgId ? { orgId } : {});
  const unchanged = useMemo(
    () =>
      campaign
        ? {
            ...fieldsOf(campaign),
            photos: uploadedPhotos(campaign.photos),
            consent: true,
          }
        : { region, orgId: null, photos: [] },
    [campaign, region],
  );
  const locked =
    wasApproved(campaign?.status) && fieldsOf(campaign, LOCKED_FIELDS);
  return {
    ...draft,
    changes: draft.value,
    value: {
      ...unchanged,
      ...draft.value,
      ...(locked && { ...locked, consent: true }),
    },
  };
};

/** The new campaign that was begun on this phone and not yet sent, or null. */
export const useUnsentDraft = () => {
  const [draft, setDraft] = useState(null);
  useFocusEffect(
    useCallback(() => {
      userStorage
        .get(`draft:${draftName()}`)
        .then(setDraft, () => setDraft(null));
    }, []),
  );
  return draft;
};
