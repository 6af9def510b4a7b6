import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { LOCKED_FIELDS, wasApproved } from '#core/campaigns.js';
import { campaignFields } from '#core/fields.js';
import { uploadedPhotos } from '../media';
import { useUser } from '../store/session';
import { userStorage } from '../store/userStorage';
import { fieldsOf, useRecordDraft } from './useRecordDraft';

const draftName = campaign => `campaign:${campaign?.id ?? 'new'}`;

/** What approval has locked lies over the draft, which may be older. */
export const useCampaignDraft = (campaign, orgId) => {
  const region = useUser()?.region;
  const unchanged = useMemo(
    () =>
      campaign
        ? {
            ...fieldsOf(campaign, Object.keys(campaignFields)),
            photos: uploadedPhotos(campaign.photos),
            consent: true,
          }
        : { region, orgId: null, photos: [] },
    [campaign, region],
  );
  const draft = useRecordDraft(
    draftName(campaign),
    unchanged,
    orgId ? { orgId } : {},
  );
  if (!wasApproved(campaign?.status)) return draft;
  const locked = { ...fieldsOf(campaign, LOCKED_FIELDS), consent: true };
  return { ...draft, value: { ...draft.value, ...locked } };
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
