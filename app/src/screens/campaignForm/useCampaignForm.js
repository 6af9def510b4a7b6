import { v4 as newKey } from 'uuid';
import { campaignRules } from '#core/campaigns.js';
import { campaignFields } from '#core/fields.js';
import { campaignStates } from '#core/states.js';
import useForm from '../../hooks/useForm';
import { fieldsOf } from '../../hooks/useRecordDraft';
import { keysOf, useUploads } from '../../media';
import {
  createCampaign,
  editCampaign,
  moveCampaign,
} from '../../services/fundraisingService';

const consent = isGiven =>
  isGiven ? { value: true } : { problem: { code: 'required' } };

const canBeSubmitted = ({ status }) =>
  campaignStates.allows(status, 'pending_review');

const useCampaignForm = (campaign, draft) => {
  const form = useForm({
    rules: { ...campaignRules(campaign), consent },
    draft,
  });
  const uploads = useUploads(form.values.photos, photos =>
    form.set({ photos }),
  );
  const goesToReview = !campaign || canBeSubmitted(campaign);

  const create = async fields => {
    // The key is on the phone before the request leaves it, so no retry can make a second campaign.
    const { idempotencyKey = newKey() } = draft.changes;
    await draft.set(changes => ({ ...changes, idempotencyKey }));
    await createCampaign(fields, idempotencyKey);
  };

  const amend = async fields => {
    const edited = await editCampaign(campaign.id, fields);
    if (canBeSubmitted(edited)) await moveCampaign(campaign.id, 'submit');
  };

  const save = clean =>
    (campaign ? amend : create)({
      ...fieldsOf(clean, Object.keys(campaignFields)),
      photoKeys: keysOf(clean.photos),
    });

  return { form, uploads, goesToReview, save };
};

export default useCampaignForm;
