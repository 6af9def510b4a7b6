import { campaignFields, dateAhead } from './fields.js';
import { LIMITS } from './limits.js';

/** People gave to these, so they cannot change once a campaign is approved. */
export const LOCKED_FIELDS = ['title', 'category', 'beneficiary', 'orgId'];

export const wasApproved = status =>
  ['active', 'paused', 'ended'].includes(status);

export const isEditable = status => status !== 'ended';

const movedEndDate = dateAhead({ ...LIMITS.campaignDays, min: 0 });

/** The rules for a new campaign, or for editing the one given. */
export function campaignRules(campaign) {
  if (wasApproved(campaign?.status))
    return { ...campaignFields, endDate: movedEndDate };
  if (campaign?.status !== 'pending_review') return campaignFields;

  // The days spent waiting for staff are not held against the date that was submitted.
  const endDate = input =>
    input === campaign.endDate
      ? { value: input }
      : campaignFields.endDate(input);
  return { ...campaignFields, endDate };
}
